package main

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"strings"
	"sync/atomic"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"vaiven/dev/seed"
	"vaiven/dev/simulation"
)

// devEndpoints serves /dev/*, which the app's dev entries and tests call without a token.
type devEndpoints struct {
	codes      *fakeCodeSender
	pushes     fakePushSender
	clock      *offsetClock
	simulation *simulation.Simulation
	// isReady is set once the seed is complete.
	isReady atomic.Bool
}

func (e *devEndpoints) wrapHandler(apiHandler http.Handler) http.Handler {
	router := chi.NewRouter()
	router.Get("/dev/logins", func(w http.ResponseWriter, _ *http.Request) { writeItems(w, seed.TestLogins) })
	router.Get("/dev/invitable-drivers", func(w http.ResponseWriter, _ *http.Request) { writeItems(w, seed.InvitableDrivers) })
	router.Get("/dev/pushes", func(w http.ResponseWriter, _ *http.Request) { writeItems(w, e.pushes.listPushes()) })
	router.Get("/dev/code", e.getCode)
	router.Get("/dev/drop-code", e.getDropCode)
	router.Get("/dev/simulation", func(w http.ResponseWriter, _ *http.Request) { writeJSON(w, e.simulation.GetSettings()) })
	router.Put("/dev/simulation", e.updateSimulation)
	router.Post("/dev/clock", e.advanceClock)

	mux := http.NewServeMux()
	mux.Handle("/dev/", router)
	mux.Handle("/readyz", e.requireSeed(apiHandler))
	mux.Handle("/", e.simulation.ObserveUsers(apiHandler))
	return mux
}

func (e *devEndpoints) requireSeed(next http.Handler) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if !e.isReady.Load() {
			http.Error(w, "the seed is in progress", http.StatusServiceUnavailable)
			return
		}
		next.ServeHTTP(w, r)
	}
}

func (e *devEndpoints) getCode(w http.ResponseWriter, r *http.Request) {
	code := e.codes.getLatestCode(strings.ToLower(r.URL.Query().Get("to")))
	if code == "" {
		http.NotFound(w, r)
		return
	}
	writeJSON(w, map[string]string{"code": code})
}

func (e *devEndpoints) getDropCode(w http.ResponseWriter, r *http.Request) {
	jobID, err := uuid.Parse(r.URL.Query().Get("jobId"))
	if err != nil {
		http.Error(w, "jobId must be a UUID", http.StatusBadRequest)
		return
	}
	dropCode := e.simulation.FindSimulatedDropCode(r.Context(), jobID)
	if dropCode == nil {
		http.NotFound(w, r)
		return
	}
	writeJSON(w, map[string]string{"dropCode": *dropCode})
}

// updateSimulation changes the settings that the body names and keeps the others.
func (e *devEndpoints) updateSimulation(w http.ResponseWriter, r *http.Request) {
	settings := e.simulation.GetSettings()
	if err := json.NewDecoder(r.Body).Decode(&settings); err != nil || !settings.GetCenter().IsValid() {
		http.Error(w, "the body must be {enabled, lat, lng} with a valid position", http.StatusBadRequest)
		return
	}
	e.simulation.SetSettings(settings)
	writeJSON(w, settings)
}

func (e *devEndpoints) advanceClock(w http.ResponseWriter, r *http.Request) {
	var requestBody struct {
		AdvanceMs uint32 `json:"advanceMs"`
	}
	if err := json.NewDecoder(r.Body).Decode(&requestBody); err != nil {
		http.Error(w, "the body must be {advanceMs} with a non-negative integer", http.StatusBadRequest)
		return
	}
	e.clock.addOffset(time.Duration(requestBody.AdvanceMs) * time.Millisecond)
	w.WriteHeader(http.StatusNoContent)
}

func writeItems[Item any](w http.ResponseWriter, items []Item) {
	writeJSON(w, map[string][]Item{"items": items})
}

func writeJSON[Body any](w http.ResponseWriter, body Body) {
	w.Header().Set("Content-Type", "application/json")
	if err := json.NewEncoder(w).Encode(body); err != nil {
		slog.Warn("write response", "error", err)
	}
}

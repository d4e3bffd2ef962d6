package httpapi

import (
	"context"
	"encoding/json"
	"math"
	"net/http"

	"vaiven/api"
)

// ReportLocation handles POST /me/location.
func (h *Handler) ReportLocation(ctx context.Context, request api.ReportLocationRequestObject) (api.ReportLocationResponseObject, error) {
	caller := getCaller(ctx)
	return api.ReportLocation204Response{}, h.Drivers.ReportPosition(caller.ProfileID, caller.SessionID, *request.Body)
}

// serveLocationReport replaces the generated endpoint of ReportLocation. The operation skips schema
// validation, so the generated decoder would turn a missing coordinate into 0.
func (h *Handler) serveLocationReport(w http.ResponseWriter, r *http.Request) {
	// A missing or null coordinate stays NaN, which is an invalid position.
	position := api.Position{Lat: math.NaN(), Lng: math.NaN()}
	if err := json.NewDecoder(http.MaxBytesReader(w, r.Body, maxJSONBodyBytes)).Decode(&position); err != nil {
		h.writeRequestError(w, r, err)
		return
	}
	if _, err := h.ReportLocation(r.Context(), api.ReportLocationRequestObject{Body: &position}); err != nil {
		h.writeError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

package fault

import (
	"encoding/json"
	"net/http"
	"regexp"
	"sync"
)

var signInCodePattern = regexp.MustCompile(`\d{6}`)

// smsGateway stores sign-in codes. It fails the first message to every third phone.
type smsGateway struct {
	recorder    *recorder
	mutex       sync.Mutex
	codeByPhone map[string]string
}

func (g *smsGateway) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	var message struct{ To, Text string }
	if err := json.NewDecoder(r.Body).Decode(&message); err != nil {
		w.WriteHeader(http.StatusBadRequest)
		return
	}
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if _, isKnownPhone := g.codeByPhone[message.To]; !isKnownPhone && len(g.codeByPhone)%3 == 0 {
		g.codeByPhone[message.To] = ""
		g.recorder.incrementCounter(counterFailedSMS)
		w.WriteHeader(http.StatusBadGateway)
		return
	}
	g.codeByPhone[message.To] = signInCodePattern.FindString(message.Text)
}

func (g *smsGateway) getLatestCode(phone string) string {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.codeByPhone[phone]
}

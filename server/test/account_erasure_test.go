package test

import (
	"net/http"
	"path"
	"path/filepath"
	"slices"
	"testing"

	"vaiven/api"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// listTablesContaining searches every column of every table for text.
func (s *testServer) listTablesContaining(text string) []string {
	rows := must(s.app.Store.Pool.Query(s.t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"))
	return slices.DeleteFunc(must(pgx.CollectRows(rows, pgx.RowTo[string])), func(table string) bool {
		return s.countRows(table+" AS record WHERE strpos(to_jsonb(record)::text, $1) > 0", text) == 0
	})
}

// createScenarioWithHistory runs every operation that removes no record, so each account has left data
// in every table that it can reach. No job is active afterwards.
func createScenarioWithHistory(t *testing.T) *operationScenario {
	t.Helper()
	scenario := createOperationScenario(t)
	scenario.callOperation("acceptOffer", "partner", "/offers/$offer/accept", "")
	scenario.variables["pickupPhoto"] = scenario.callOperation("uploadFile", "partner", "/files", "").URL
	scenario.callOperation("pickUpDelivery", "partner", "/jobs/$parcel/pick-up", `{"pickupPhotoUrl": "$pickupPhoto"}`)
	for _, testCase := range operationCases {
		if contractOperations[testCase.operationID].method != http.MethodDelete && testCase.operationID != "signOut" {
			scenario.sendAsAuthorizedCaller(testCase)
		}
	}
	return scenario
}

func TestDeleteAccount_LeavesNoTraceInTablesOrUploads(t *testing.T) {
	t.Parallel()
	for caller, supplied := range map[string]struct{ texts, uploadVariables []string }{
		"customer": {
			texts: []string{
				"ana@example.com", "Sarandí 600", "Plaza Independencia", "Avenida Millán", "Rivera 2400", "-56.161",
				"Rosa Méndez", "+12025550199", "Ring twice", "No caramel", "green door", "Smooth ride", "$shareToken",
			},
			uploadVariables: []string{"filePath", "pickupPhoto"},
		},
		"driver":          {texts: []string{"Diego", "Smooth ride"}},
		"partner":         {texts: []string{"Paula", "Flat tyre"}, uploadVariables: []string{"pickupPhoto"}},
		"restaurantOwner": {texts: []string{"El Fogón", "San José 1080"}, uploadVariables: []string{"restaurantImage"}},
		"operator":        {texts: []string{"Taxis del Sur", "SFL 5555", "+12025550144"}},
		"invitee":         {texts: []string{"Iván", "Taxis del Este"}},
	} {
		t.Run(caller, func(t *testing.T) {
			t.Parallel()
			scenario := createScenarioWithHistory(t)
			scenario.variables["shareToken"] = path.Base(scenario.variables["sharePath"])
			server, account := scenario.server, scenario.callers[caller]
			texts := append([]string{account.getProfile().Name, account.Phone, account.ID.String()}, supplied.texts...)
			getUploadPath := func(variable string) string {
				return filepath.Join(server.config.UploadDirectory, path.Base(scenario.variables[variable]))
			}
			for _, text := range texts {
				require.NotEmpty(t, server.listTablesContaining(scenario.expandVariables(text)), "%q before deletion", text)
			}
			for _, variable := range supplied.uploadVariables {
				require.FileExists(t, getUploadPath(variable))
			}

			requireSuccess(t, account.deleteAccount())

			for _, text := range texts {
				assert.Empty(t, server.listTablesContaining(scenario.expandVariables(text)), "%q after deletion", text)
			}
			for _, variable := range supplied.uploadVariables {
				assert.NoFileExists(t, getUploadPath(variable))
			}
		})
	}
}

func TestDeleteAccount_ErasesNameFromStoredVehicleResponseOfFormerFleet(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	operator := server.registerFleet()
	member := operator.addOnlineMember("Diego", "SBA 1234")
	requireSuccess(t, operator.requestVehicleUpdate(member.vehicleID, api.VehicleUpdate{Seats: new(3)}))
	member.leaveFleet()

	requireSuccess(t, member.deleteAccount())

	assert.Empty(t, server.listTablesContaining("Diego"))
}

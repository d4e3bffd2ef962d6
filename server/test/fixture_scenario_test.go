package test

import (
	"encoding/json"
	"os"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"vaiven/api"
)

type contractOperation struct {
	*openapi3.Operation
	method, path string
}

// contractOperations maps an operation id to its definition.
var contractOperations = indexContractOperations()

func indexContractOperations() map[string]contractOperation {
	operations := map[string]contractOperation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations[operation.OperationID] = contractOperation{Operation: operation, method: method, path: path}
		}
	}
	return operations
}

// operationScenario has one record of every kind, so that each of the operationCases has a real target:
// an accepted ride, a parcel with a pending offer, a placed order, a menu and a fleet with open invites.
type operationScenario struct {
	server    *testServer
	callers   map[string]*account
	variables map[string]string
}

func createOperationScenario(t *testing.T) *operationScenario {
	t.Helper()
	server := createTestServer(t)
	ride := server.createAcceptedRide()
	scenario := &operationScenario{
		server: server,
		callers: map[string]*account{
			"customer":        ride.customer,
			"driver":          ride.driver,
			"partner":         server.createOnlinePartner(0),
			"restaurantOwner": server.createAccount("Ramón Ferrari"),
			"operator":        server.createAccount("Olga Benítez"),
			"invitee":         server.createAccount("Iván Olivera"),
		},
		variables: map[string]string{"ride": ride.ID.String()},
	}
	scenario.createCustomerRecords()
	scenario.createRestaurantRecords()
	scenario.createFleetRecords()
	return scenario
}

func (s *operationScenario) createCustomerRecords() {
	customer := s.callers["customer"]
	parcel := customer.createJob(buildParcelRequest())
	s.variables["parcel"], s.variables["dropCode"] = parcel.ID.String(), *parcel.DropCode
	s.variables["offer"] = s.callers["partner"].getPendingOffer().ID.String()
	s.variables["notification"] = customer.getInbox().Items[0].ID.String()
	s.variables["address"] = s.callOperation("createSavedAddress", "customer", "/me/addresses", savedAddressBody).ID
	s.variables["filePath"] = s.callOperation("uploadFile", "customer", "/files", "").URL
	s.variables["sharePath"] = strings.TrimPrefix(s.callOperation("createShareLink", "customer", "/jobs/$ride/share", "").URL, s.server.url)

	s.callOperation("requestIdentifierCode", "customer", "/me/identifiers/request-code", `{"email": "ana@example.com"}`)
	s.variables["emailCode"] = s.server.codeSender.getLatestCode("ana@example.com")
	s.variables["signInCode"] = s.server.requestPhoneCode(signInPhone)
}

func (s *operationScenario) createRestaurantRecords() {
	const owner = "restaurantOwner"
	s.variables["restaurantImage"] = s.callOperation("uploadFile", owner, "/files", "").URL
	s.variables["restaurant"] = s.callOperation("createRestaurant", owner, "/restaurants", restaurantBody).ID
	s.variables["category"] = s.callOperation("createMenuCategory", owner, "/restaurants/$restaurant/categories", `{"name": "Mains"}`).ID
	s.variables["item"] = s.callOperation("createMenuItem", owner, "/categories/$category/items", menuItemBody).ID
	s.callOperation("updateRestaurant", owner, "/restaurants/$restaurant", `{"isOpen": true, "imageUrl": "$restaurantImage"}`)
	s.variables["order"] = s.callOperation("createJob", "customer", "/jobs", foodJobBody).ID
}

func (s *operationScenario) createFleetRecords() {
	s.variables["fleet"] = s.callOperation("createFleet", "operator", "/fleets", `{"name": "Taxis del Sur"}`).ID
	fleetVehicleBody := strings.Replace(vehicleBody, "SBA 9876", "SFL 5555", 1)
	s.variables["vehicle"] = s.callOperation("createVehicle", "operator", "/fleets/$fleet/vehicles", fleetVehicleBody).ID
	for variable, phone := range map[string]string{"invite": s.callers["invitee"].Phone, "pendingInvite": s.server.generatePhone()} {
		s.variables[variable] = s.callOperation("inviteFleetDriver", "operator", "/fleets/$fleet/drivers", `{"phone": "`+phone+`"}`).ID
	}
}

type recordReference struct{ ID, URL string }

// callOperation requires the request to succeed, and returns the id or URL in its response.
func (s *operationScenario) callOperation(operationID, caller, path, body string) recordReference {
	t := s.server.t
	t.Helper()
	return requireReference(t, s.sendAsAuthorizedCaller(operationCase{operationID: operationID, caller: caller, path: path, body: body}))
}

func requireReference(t *testing.T, response rawResponse) (reference recordReference) {
	t.Helper()
	if len(requireSuccess(t, response).body) > 0 {
		require.NoError(t, json.Unmarshal(response.body, &reference))
	}
	return reference
}

func (s *operationScenario) sendAsAuthorizedCaller(testCase operationCase, editors ...api.RequestEditorFn) rawResponse {
	return s.sendCase(testCase, s.callers[testCase.caller].Token, editors...)
}

func (s *operationScenario) sendCase(testCase operationCase, token string, editors ...api.RequestEditorFn) rawResponse {
	method, path := contractOperations[testCase.operationID].method, s.expandVariables(testCase.path)
	switch testCase.operationID {
	case "openSocket":
		return rawResponse{status: s.server.getHandshakeStatus(token)}
	case "uploadFile":
		contentType, form := encodeUploadForm(s.server.t, encodeSmallImage(s.server.t))
		return s.server.sendRawRequest(token, method, path, form.String(), withHeader("Content-Type", contentType))
	default:
		return s.server.sendRawRequest(token, method, path, s.expandVariables(testCase.body), editors...)
	}
}

func (s *operationScenario) expandVariables(text string) string {
	return os.Expand(text, func(name string) string { return s.variables[name] })
}

// listPrivateValues returns text that no response to an unrelated account may contain.
func (s *operationScenario) listPrivateValues() []string {
	values := strings.Fields(s.expandVariables("$ride $parcel $order $offer $address $notification $fleet $vehicle $invite"))
	for _, caller := range s.callers {
		values = append(values, caller.ID.String(), caller.Phone)
	}
	return values
}

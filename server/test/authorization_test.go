package test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func TestOperationCases_CoverEveryOperation(t *testing.T) {
	t.Parallel()
	var coveredIDs []string
	for _, testCase := range operationCases {
		coveredIDs = append(coveredIDs, testCase.operationID)
	}

	assert.ElementsMatch(t, slices.Collect(maps.Keys(contractOperations)), coveredIDs)
}

// This test shows that the rejections in the tests below are caused by the caller, not by the request.
func TestEveryOperation_AcceptsAuthorizedCaller(t *testing.T) {
	t.Parallel()
	scenario := createOperationScenario(t)

	for _, testCase := range operationCases {
		response := scenario.sendAsAuthorizedCaller(testCase)

		// Alternatives, such as accepting and declining one offer, conflict with each other.
		isAccepted := response.status < http.StatusMultipleChoices || response.status == http.StatusConflict
		assert.True(t, isAccepted, "%s: %d %s", testCase.operationID, response.status, response.body)
	}
}

func TestEveryOperation_RequiresTokenUnlessPublic(t *testing.T) {
	t.Parallel()
	scenario := createOperationScenario(t)

	for _, testCase := range operationCases {
		status := scenario.sendCase(testCase, "").status

		if testCase.access == public {
			assert.Less(t, status, http.StatusMultipleChoices, testCase.operationID)
		} else {
			assert.Equal(t, http.StatusUnauthorized, status, testCase.operationID)
		}
	}
}

func TestEveryOperation_HidesRecordsFromUnrelatedAccount(t *testing.T) {
	t.Parallel()
	scenario := createOperationScenario(t)
	unrelatedAccount := scenario.server.createAccount("Sara Núñez")
	scenario.callers["unrelatedAccount"] = unrelatedAccount
	// With every role, a rejection can only come from the ownership check.
	unrelatedAccount.registerDriver(api.DriverKindDriver, nil)
	unrelatedAccount.registerDriver(api.DriverKindPartner, nil)
	scenario.callOperation("createRestaurant", "unrelatedAccount", "/restaurants", restaurantBody)
	scenario.callOperation("createFleet", "unrelatedAccount", "/fleets", `{"name": "Taxis del Norte"}`)

	for _, testCase := range operationCases {
		if testCase.access == partiesOnly {
			assert.Equal(t, http.StatusNotFound, scenario.sendCase(testCase, unrelatedAccount.Token).status, testCase.operationID)
		}
	}
}

func TestEveryOperation_ReturnsNoPrivateDataToNewAccount(t *testing.T) {
	t.Parallel()
	scenario := createOperationScenario(t)

	for _, testCase := range operationCases {
		response := scenario.sendCase(testCase, scenario.server.signIn(scenario.server.generatePhone()).Token)

		if testCase.access == driversOnly || testCase.access == partiesOnly {
			assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, response.status, testCase.operationID)
		}
		assert.Less(t, response.status, http.StatusInternalServerError, testCase.operationID)
		for _, value := range scenario.listPrivateValues() {
			assert.NotContains(t, string(response.body), value, testCase.operationID)
		}
	}
}

package httpapi

import (
	"net/http"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
)

// operation is one operation of the contract, from which the router derives its middleware.
type operation struct {
	ID    string
	route *routers.Route
}

func findOperation(contract *openapi3.T, method, path string) operation {
	pathItem := contract.Paths.Value(path)
	definition := pathItem.GetOperation(method)
	return operation{
		ID:    definition.OperationID,
		route: &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: definition},
	}
}

func (o operation) requiresToken() bool {
	requirements := o.route.Spec.Security
	if o.route.Operation.Security != nil {
		requirements = *o.route.Operation.Security
	}
	isAnonymous := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }
	return len(requirements) > 0 && !slices.ContainsFunc(requirements, isAnonymous)
}

func (o operation) changesState() bool {
	return o.route.Method != http.MethodGet && o.route.Method != http.MethodHead
}

func (o operation) storesIdempotencyKey() bool {
	return o.changesState() && o.route.Operation.Extensions["x-idempotency"] != false
}

func (o operation) getSuccessStatus() int {
	for _, status := range []int{http.StatusCreated, http.StatusNoContent} {
		if o.route.Operation.Responses.Status(status) != nil {
			return status
		}
	}
	return http.StatusOK
}

func (o operation) acceptsContentType(contentType string) bool {
	body := o.route.Operation.RequestBody
	return body != nil && body.Value.Content[contentType] != nil
}

// isRejectedWhileSuspended reports whether a host's suspension blocks the operation. A suspended account
// can still read, finish its active jobs, leave its fleet and delete itself. The job and driver
// services reject new jobs and going online inside their own transactions.
func (o operation) isRejectedWhileSuspended() bool {
	managementTags := []string{"restaurant", "menu", "fleet", "vehicle", "fleetDriver", "rating"}
	isManagement := slices.Contains(managementTags, o.route.Operation.Tags[0])
	return (isManagement && o.changesState()) || o.ID == "registerDriver" || o.ID == "joinFleet"
}

// getRouteWithoutSecurity returns the route for request validation. authenticateCaller enforces the
// security requirements; with any present, kin-openapi would buffer an upload's whole body.
func (o operation) getRouteWithoutSecurity() *routers.Route {
	route, definition := *o.route, *o.route.Operation
	definition.Security = openapi3.NewSecurityRequirements()
	route.Operation = &definition
	return &route
}

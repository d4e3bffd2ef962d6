// Package api holds the OpenAPI contract and the models, server and client generated from it.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var contractSource []byte

// LoadContract parses openapi.yaml once. Callers share the result and must not modify it.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(contractSource)
})

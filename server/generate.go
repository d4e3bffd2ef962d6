// Package vaiven holds the directives that regenerate the API and database code.
package vaiven

//go:generate env CGO_ENABLED=0 go tool -modfile=tools/go.mod oapi-codegen -config api/codegen/models.yaml api/openapi.yaml
//go:generate env CGO_ENABLED=0 go tool -modfile=tools/go.mod oapi-codegen -config api/codegen/server.yaml api/openapi.yaml
//go:generate env CGO_ENABLED=0 go tool -modfile=tools/go.mod oapi-codegen -config api/codegen/client.yaml api/openapi.yaml
//go:generate env CGO_ENABLED=0 go tool -modfile=tools/go.mod sqlc generate

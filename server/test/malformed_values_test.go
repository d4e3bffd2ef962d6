package test

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

var malformedJSONValues = []string{
	`null`, `true`, `[]`, `[null]`, `{}`,
	`0`, `-1`, `0.5`, `2147483648`, `9007199254740991`, `9223372036854775808`, `1e308`, `1e999`, `1e-320`,
	`""`, `" "`, `"text"`, `"%_\\'"`, `"\u0000"`, "\"\x00\"", "\"\xff\xfe\"", `"\ud800"`,
	`"0000-01-01"`, `"9999-12-31"`, `"2030-02-30"`, `"` + uuid.Nil.String() + `"`, `"` + strings.Repeat("a", 5000) + `"`,
}

var malformedParameterValues = []string{
	"", " ", "text", "null", "NaN", "Inf", "-1", "0", "90", "-180", "1e-320", "1e999", "9223372036854775808",
	"\x00", "\xff\xfe", `%_\'`, "../", "0000-01-01", "9999-12-31", uuid.Nil.String(), strings.Repeat("a", 5000),
	base64.RawURLEncoding.EncodeToString([]byte(`{}`)), base64.RawURLEncoding.EncodeToString([]byte(`-1`)),
}

// listMalformedVariants returns copies of validJSON in which one value, at any depth, is malformed.
func listMalformedVariants(validJSON string, schema *openapi3.Schema) []string {
	variants := slices.Clone(malformedJSONValues)

	var elements []json.RawMessage
	if json.Unmarshal([]byte(validJSON), &elements) == nil && len(elements) > 0 {
		for _, element := range listMalformedVariants(string(elements[0]), schema.Items.Value) {
			variants = append(variants, "["+element+"]")
		}
	}

	var members map[string]json.RawMessage
	if json.Unmarshal([]byte(validJSON), &members) != nil || members == nil {
		return variants
	}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		// The encoder would reject or repair a malformed value, so it is inserted as text.
		const placeholder = `"PLACEHOLDER"`
		template := maps.Clone(members)
		template[name] = json.RawMessage(placeholder)
		for _, value := range listMalformedVariants(cmp.Or(string(members[name]), "null"), schema.Properties[name].Value) {
			variants = append(variants, strings.Replace(string(must(json.Marshal(template))), placeholder, value, 1))
		}
	}
	return variants
}

// replaceParameter returns validPath with value in the path or query parameter.
func replaceParameter(validPath, pathTemplate string, parameter *openapi3.Parameter, value string) string {
	validURL := must(url.Parse(validPath))
	segments, query := strings.Split(validURL.Path, "/"), validURL.Query()
	if parameter.In == openapi3.ParameterInPath {
		// An empty segment would address another route.
		segments[slices.Index(strings.Split(pathTemplate, "/"), "{"+parameter.Name+"}")] = url.PathEscape(cmp.Or(value, " "))
	} else {
		query.Set(parameter.Name, value)
	}
	return strings.Join(segments, "/") + "?" + query.Encode()
}

// listMalformedCases returns copies of validCase in which one parameter or body value is malformed.
func (s *operationScenario) listMalformedCases(validCase operationCase) []operationCase {
	var cases []operationCase
	operation := contractOperations[validCase.operationID]
	for _, parameter := range operation.Parameters {
		for _, value := range malformedParameterValues {
			malformedCase := validCase
			malformedCase.path = replaceParameter(s.expandVariables(validCase.path), operation.path, parameter.Value, value)
			cases = append(cases, malformedCase)
		}
	}
	if validCase.body != "" {
		for _, body := range listMalformedVariants(validCase.body, operation.RequestBody.Value.Content["application/json"].Schema.Value) {
			malformedCase := validCase
			malformedCase.body = body
			cases = append(cases, malformedCase)
		}
	}
	return cases
}

func TestEveryOperation_RespondsToMalformedValuesWithoutServerError(t *testing.T) {
	t.Parallel()
	scenario := createOperationScenario(t)

	for _, validCase := range operationCases {
		// The valid request comes last, and moves the records to the state that the next operation needs.
		for _, testCase := range append(scenario.listMalformedCases(validCase), validCase) {
			status := scenario.sendAsAuthorizedCaller(testCase).status
			assert.Less(t, status, http.StatusInternalServerError, "%s %.200q %.400q", testCase.operationID, testCase.path, testCase.body)
		}
	}

	scenario.server.runScheduledTasks()
}

func TestUploadFile_RespondsToMalformedMultipartWithClientError(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	token := server.createAccount("Ana").Token
	const filePart = "--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a.png\"\r\n\r\n"

	for _, contentType := range []string{"application/json", "multipart/form-data", "multipart/form-data; boundary=boundary"} {
		for _, body := range []string{"", "\x00\xff", "--boundary--\r\n", filePart + "truncated", filePart + "\r\n--boundary--\r\n"} {
			response := server.sendRawRequest(token, http.MethodPost, "/files", body, withHeader("Content-Type", contentType))
			assert.Contains(t, []int{http.StatusBadRequest, http.StatusUnsupportedMediaType}, response.status, "%s %q", contentType, body)
		}
	}
}

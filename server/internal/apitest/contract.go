package apitest

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"

	"netloft/server/internal/expect"
)

// contractPath is relative to the tests directory.
const contractPath = "../openapi.yaml"

type contract struct {
	document *openapi3.T
	router   routers.Router
}

var loadContract = sync.OnceValues(func() (contract, error) {
	document, err := openapi3.NewLoader().LoadFromFile(contractPath)
	if err != nil {
		return contract{}, fmt.Errorf("load %s: %w", contractPath, err)
	}
	// Responses may gain fields without breaking old apps. Here an undeclared one is a typo or a leak.
	for _, schema := range document.Components.Schemas {
		if len(schema.Value.Properties) > 0 {
			schema.Value.WithoutAdditionalProperties()
		}
	}
	router, err := legacy.NewRouter(document)
	return contract{document: document, router: router}, err
})

// GetContract returns the parsed openapi.yaml.
func GetContract(t *testing.T) *openapi3.T {
	t.Helper()
	loaded, err := loadContract()
	expect.NoError(t, err)
	return loaded.document
}

// validateResponse returns an error unless openapi.yaml allows response as the answer to request.
func validateResponse(request *http.Request, response Response) error {
	loaded, err := loadContract()
	if err != nil {
		return err
	}
	route, pathParameters, err := loaded.router.FindRoute(request)
	if err != nil {
		if response.Status == http.StatusNotFound || response.Status == http.StatusMethodNotAllowed {
			return nil
		}
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}

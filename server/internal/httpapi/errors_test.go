package httpapi

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"netloft/server/internal/expect"
)

func TestAPanicBecomesA500WithoutItsCause(t *testing.T) {
	api := &API{config: Config{Logger: slog.New(slog.DiscardHandler)}}
	handler := api.adapt(func(http.ResponseWriter, *http.Request) error { panic("private detail") })
	response := httptest.NewRecorder()

	handler.ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/sync", nil))

	expect.Equal(t, http.StatusInternalServerError, response.Code)
	expect.NotContains(t, response.Body.String(), "private detail")
}

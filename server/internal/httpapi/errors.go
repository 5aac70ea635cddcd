package httpapi

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
)

// statusesByCode lists every code whose status is not 422.
var statusesByCode = map[domain.ErrorCode]int{
	domain.CodeMalformedRequest:     http.StatusBadRequest,
	domain.CodeInvalidCursor:        http.StatusBadRequest,
	domain.CodeUnauthorized:         http.StatusUnauthorized,
	domain.CodeInvalidCredentials:   http.StatusUnauthorized,
	domain.CodeForbidden:            http.StatusForbidden,
	domain.CodeMemberDeactivated:    http.StatusForbidden,
	domain.CodeOrganisationRequired: http.StatusForbidden,
	domain.CodeRegistrationClosed:   http.StatusForbidden,
	domain.CodeNotFound:             http.StatusNotFound,
	domain.CodeMethodNotAllowed:     http.StatusMethodNotAllowed,
	domain.CodeVersionConflict:      http.StatusConflict,
	domain.CodeRequestTooLarge:      http.StatusRequestEntityTooLarge,
	domain.CodeRateLimited:          http.StatusTooManyRequests,
	domain.CodeInternalError:        http.StatusInternalServerError,
	domain.CodeServiceUnavailable:   http.StatusServiceUnavailable,
}

func getStatus(code domain.ErrorCode) int {
	if status, isListed := statusesByCode[code]; isListed {
		return status
	}
	return http.StatusUnprocessableEntity
}

// handlerFunc either writes a response or returns an error, never both.
type handlerFunc func(http.ResponseWriter, *http.Request) error

// adapt turns a handler's error or panic into the API's error response.
func (a *API) adapt(handle handlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				a.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		if err := handle(w, r); err != nil {
			a.writeError(w, r, err)
		}
	}
}

func (a *API) writeError(w http.ResponseWriter, r *http.Request, cause error) {
	response := convertError(cause)
	status := getStatus(response.Code)

	// The log gets the route's pattern and the code. The URL and the message can quote the client's input.
	level := slog.LevelInfo
	attributes := []any{
		"route", r.Pattern, "status", status, "errorCode", response.Code,
		"clientAddress", getClientAddress(r, a.config.TrustedProxies),
	}
	if status >= http.StatusInternalServerError && r.Context().Err() == nil {
		level = slog.LevelError
		attributes = append(attributes, "error", cause)
	}
	a.config.Logger.Log(r.Context(), level, "request failed", attributes...)

	if err := writeJSON(w, status, response); err != nil {
		a.writeError(w, r, err)
	}
}

// convertError hides the details of any error that is not meant for the client.
func convertError(err error) *domain.Error {
	if clientError, isClientError := errors.AsType[*domain.Error](err); isClientError {
		return clientError
	}
	// The app counts only a 500 against an operation, so an outage must never give one.
	if errors.Is(err, postgres.ErrUnavailable) {
		return &domain.Error{Code: domain.CodeServiceUnavailable, Message: "database is unreachable or busy; retry later"}
	}
	return &domain.Error{Code: domain.CodeInternalError, Message: "internal error; the server log has the cause"}
}

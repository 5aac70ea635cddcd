package domain

import "fmt"

// ErrorCode is the API's machine-readable reason for an error response.
type ErrorCode string

// Codes for any request.
const (
	CodeMalformedRequest     ErrorCode = "malformed_request"
	CodeValidationFailed     ErrorCode = "validation_failed"
	CodeRequestTooLarge      ErrorCode = "request_too_large"
	CodeUnauthorized         ErrorCode = "unauthorized"
	CodeForbidden            ErrorCode = "forbidden"
	CodeMemberDeactivated    ErrorCode = "member_deactivated"
	CodeOrganisationRequired ErrorCode = "organisation_required"
	CodeNotFound             ErrorCode = "not_found"
	CodeMethodNotAllowed     ErrorCode = "method_not_allowed"
	CodeRateLimited          ErrorCode = "rate_limited"
	CodeInternalError        ErrorCode = "internal_error"
	CodeServiceUnavailable   ErrorCode = "service_unavailable"
	CodeInvalidCursor        ErrorCode = "invalid_cursor"
)

// Codes for accounts.
const (
	CodeInvalidCredentials      ErrorCode = "invalid_credentials"
	CodeInvalidVerificationCode ErrorCode = "invalid_verification_code"
	CodeRegistrationClosed      ErrorCode = "registration_closed"
	CodeEmailTaken              ErrorCode = "email_taken"
	CodeAlreadyInOrganisation   ErrorCode = "already_in_organisation"
)

// Codes for operations.
const (
	CodeVersionConflict    ErrorCode = "version_conflict"
	CodeDuplicateID        ErrorCode = "duplicate_id"
	CodeDuplicateCode      ErrorCode = "duplicate_code"
	CodeDuplicateTag       ErrorCode = "duplicate_tag"
	CodeRandomTagUID       ErrorCode = "random_tag_uid"
	CodeSiteNotFound       ErrorCode = "site_not_found"
	CodeLocationNotFound   ErrorCode = "location_not_found"
	CodeNetNotFound        ErrorCode = "net_not_found"
	CodeEventNotFound      ErrorCode = "event_not_found"
	CodeTaskNotFound       ErrorCode = "task_not_found"
	CodeShiftNotFound      ErrorCode = "shift_not_found"
	CodeMemberNotFound     ErrorCode = "member_not_found"
	CodeSiteHasNets        ErrorCode = "site_has_nets"
	CodeLocationHasNets    ErrorCode = "location_has_nets"
	CodeNetArchived        ErrorCode = "net_archived"
	CodeNetNotArchived     ErrorCode = "net_not_archived"
	CodeNetDeployed        ErrorCode = "net_deployed"
	CodeInvalidTransition  ErrorCode = "invalid_transition"
	CodeCageRequired       ErrorCode = "cage_required"
	CodeWarehouseRequired  ErrorCode = "warehouse_required"
	CodeFailedTest         ErrorCode = "failed_test"
	CodeEventNotVoidable   ErrorCode = "event_not_voidable"
	CodeInvalidAssignee    ErrorCode = "invalid_assignee"
	CodeTaskClosed         ErrorCode = "task_closed"
	CodeShiftAlreadyOpen   ErrorCode = "shift_already_open"
	CodeShiftAlreadyClosed ErrorCode = "shift_already_closed"
	CodeLastManager        ErrorCode = "last_manager"
)

// Error is an error that the client may see. Its JSON form is the API's ErrorResponse.
type Error struct {
	Code        ErrorCode         `json:"errorCode"`
	Message     string            `json:"message"`
	FieldErrors map[string]string `json:"fieldErrors,omitempty"`
	// Net is the current record, set for CodeVersionConflict.
	Net *Net `json:"net,omitempty"`
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// Errorf returns an *Error with a formatted message.
func Errorf(code ErrorCode, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// FieldErrorf returns an *Error that attributes its message to the JSON field fieldName.
func FieldErrorf(code ErrorCode, fieldName, format string, args ...any) error {
	message := fmt.Sprintf(format, args...)
	return &Error{Code: code, Message: message, FieldErrors: map[string]string{fieldName: message}}
}

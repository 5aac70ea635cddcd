package validation

import (
	"errors"
	"fmt"
	"reflect"
	"regexp"
	"strings"
	"time"

	"github.com/go-playground/validator/v10"

	"netloft/server/internal/domain"
)

// tagAliases mirror the value schemas of openapi.yaml.
var tagAliases = map[string]string{
	"text":          "max=100,no_nul",
	"name":          "max=100,no_nul,not_blank",
	"note":          "max=2000,no_nul",
	"reason":        "max=2000,no_nul,not_blank",
	"net_code":      "max=40,no_nul,not_blank",
	"email_address": "max=254,no_nul,email",
	"new_password":  "min=8,bcrypt_length",
	"strength_kg":   "min=0,max=100000",
	"interval_days": "min=1,max=3650",
	"role":          "oneof=manager diver workshop logistics",
	"location_kind": "oneof=cage warehouse washing_station",
	"event_type":    "oneof=wash treatment repair inspection strength_test move status_change scan",
	"status_action": "oneof=deploy recover mark_dirty move_to_storage retrieve_clean retrieve_dirty",
}

type customTag struct {
	isValid validator.Func
	message string
}

var customTags = map[string]customTag{
	// PostgreSQL's text type cannot hold NUL.
	"no_nul": {
		checkString(func(text string) bool { return !strings.ContainsRune(text, 0) }),
		"must not contain NUL",
	},
	"not_blank": {
		checkString(func(text string) bool { return domain.TrimText(text) != "" }),
		"must not be blank",
	},
	// bcrypt ignores every byte after the 72nd.
	"bcrypt_length": {
		checkString(func(text string) bool { return len(text) <= 72 }),
		"must be at most 72 bytes in UTF-8",
	},
	"verification_code": {
		checkString(regexp.MustCompile(`^[0-9]{8}$`).MatchString),
		"must be 8 digits",
	},
	"tag_uid": {
		checkString(regexp.MustCompile(`^([0-9A-Fa-f]{2}){4,10}$`).MatchString),
		"must be 4 to 10 bytes in hexadecimal",
	},
	"calendar_date": {checkString(isSupportedDate), "must be a YYYY-MM-DD date in the years 1970 to 2100"},
	"timestamp":     {isSupportedTimestamp, "must lie in the years 1970 to 2100"},
	"json_object":   {isJSONObject, "must be an object"},
}

var tagValidator = newTagValidator()

func newTagValidator() *validator.Validate {
	instance := validator.New(validator.WithRequiredStructEnabled())
	instance.RegisterTagNameFunc(getJSONName)
	for name, tag := range customTags {
		if err := instance.RegisterValidation(name, tag.isValid); err != nil {
			panic(fmt.Sprintf("register validate tag %q: %v", name, err))
		}
	}
	for alias, tags := range tagAliases {
		instance.RegisterAlias(alias, tags)
	}
	return instance
}

// IsID reports whether text is a lower-case version 4 UUID.
func IsID(text string) bool {
	return tagValidator.Var(text, "uuid4") == nil
}

func checkString(isValid func(string) bool) validator.Func {
	return func(level validator.FieldLevel) bool { return isValid(level.Field().String()) }
}

func isSupportedYear(instant time.Time) bool {
	year := instant.UTC().Year()
	return year >= 1970 && year <= 2100
}

func isSupportedDate(text string) bool {
	date, err := time.Parse(time.DateOnly, text)
	return err == nil && isSupportedYear(date)
}

func isSupportedTimestamp(level validator.FieldLevel) bool {
	instant, isTime := reflect.TypeAssert[time.Time](level.Field())
	return isTime && isSupportedYear(instant)
}

// isJSONObject checks a json.RawMessage, which never starts with white space.
func isJSONObject(level validator.FieldLevel) bool {
	data := level.Field().Bytes()
	return len(data) > 0 && data[0] == '{'
}

// checkTags returns a message for each field of target that breaks its validate tag.
func checkTags(target any) (map[string]string, error) {
	err := tagValidator.Struct(target)
	violations, isViolation := errors.AsType[validator.ValidationErrors](err)
	if err != nil && !isViolation {
		return nil, fmt.Errorf("validate %T: %w", target, err)
	}
	fieldErrors := map[string]string{}
	for _, violation := range violations {
		fieldErrors[violation.Field()] = describeViolation(violation)
	}
	return fieldErrors, nil
}

var lengthUnits = map[reflect.Kind]string{reflect.String: " characters", reflect.Slice: " items"}

func describeViolation(violation validator.FieldError) string {
	switch tag := violation.ActualTag(); tag {
	case "required":
		return "is required"
	case "min":
		return "must be at least " + violation.Param() + lengthUnits[violation.Kind()]
	case "max":
		return "must be at most " + violation.Param() + lengthUnits[violation.Kind()]
	case "oneof":
		return "must be one of: " + violation.Param()
	case "uuid4":
		return "must be a lower-case version 4 UUID"
	case "timezone":
		return "must be an IANA time zone name"
	case "email":
		return "must be an email address"
	default:
		return customTags[tag].message
	}
}

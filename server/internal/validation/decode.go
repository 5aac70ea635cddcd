// Package validation decodes request bodies strictly and checks them against the API's limits.
package validation

import (
	"encoding/json"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"strings"

	"github.com/go-playground/validator/v10"

	"netloft/server/internal/domain"
)

// crossFieldValidator is a request with rules that span fields. They run once every field is valid.
type crossFieldValidator interface {
	Validate() error
}

// DecodeObject fills the struct that target points to from the JSON object in data, and checks its
// validate tags. Invalid input gives domain.CodeValidationFailed, with the well-formed fields filled.
//
// It decodes field by field because json.Unmarshal ignores the case of names, accepts null for any
// type, and does not name the field of a malformed timestamp.
func DecodeObject(data []byte, target any) error {
	var properties map[string]json.RawMessage
	if err := json.Unmarshal(data, &properties); err != nil || properties == nil {
		return domain.Errorf(domain.CodeValidationFailed, "expected a JSON object")
	}
	decodeErrors := map[string]string{}
	decodeFields(properties, reflect.ValueOf(target).Elem(), decodeErrors)
	if len(properties) > 0 {
		// One truncated name bounds the size of the error, which is stored as an operation's outcome.
		unknownName := slices.Min(slices.Collect(maps.Keys(properties)))
		decodeErrors[fmt.Sprintf("%.100s", unknownName)] = "is not a known field"
	}

	fieldErrors, err := checkTags(target)
	if err != nil {
		return err
	}
	maps.Copy(fieldErrors, decodeErrors)
	if len(fieldErrors) > 0 {
		return newValidationError(fieldErrors)
	}
	if request, hasRules := target.(crossFieldValidator); hasRules {
		return request.Validate()
	}
	return nil
}

// decodeFields moves each of the struct's properties out of properties and into its field.
func decodeFields(properties map[string]json.RawMessage, structValue reflect.Value, fieldErrors map[string]string) {
	for field, value := range structValue.Fields() {
		if field.Anonymous {
			decodeFields(properties, value, fieldErrors)
			continue
		}
		name := getJSONName(field)
		property, isPresent := properties[name]
		if !isPresent {
			continue
		}
		delete(properties, name)

		pointer := value.Addr().Interface()
		// domain.Nullable is the only validator.Valuer among the request types.
		if _, isNullable := pointer.(validator.Valuer); !isNullable && string(property) == "null" {
			fieldErrors[name] = "must not be null"
		} else if err := json.Unmarshal(property, pointer); err != nil {
			fieldErrors[name] = "has the wrong type or format"
		}
	}
}

func getJSONName(field reflect.StructField) string {
	return field.Tag.Get("json")
}

func newValidationError(fieldErrors map[string]string) error {
	var messages []string
	for _, name := range slices.Sorted(maps.Keys(fieldErrors)) {
		fieldErrors[name] = name + " " + fieldErrors[name]
		messages = append(messages, fieldErrors[name])
	}
	return &domain.Error{
		Code:        domain.CodeValidationFailed,
		Message:     strings.Join(messages, "; "),
		FieldErrors: fieldErrors,
	}
}

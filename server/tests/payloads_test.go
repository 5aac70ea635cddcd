package tests

import (
	"encoding/json"
	"fmt"
	"maps"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

// fieldValue is a value for one payload field, and whether openapi.yaml allows it.
type fieldValue struct {
	value   any
	isValid bool
}

// listBoundaryValues returns the values on both sides of each limit that schema states.
func listBoundaryValues(schema *openapi3.Schema) []fieldValue {
	values := []fieldValue{{nil, schema.Nullable}, {[]int{}, false}, {"a\x00", false}}
	if schema.MaxLength != nil {
		// Each fish is one code point, two UTF-16 units and four bytes.
		longest := strings.Repeat("🐟", int(*schema.MaxLength))
		values = append(values, fieldValue{longest, true}, fieldValue{longest + "a", false}, fieldValue{" ", schema.MinLength == 0})
	}
	if schema.Min != nil && schema.Max != nil {
		step := 0.01
		if schema.Type.Is("integer") {
			step = 1
			values = append(values, fieldValue{*schema.Min + 0.5, false})
		}
		values = append(values,
			fieldValue{*schema.Min, true}, fieldValue{*schema.Min - step, false},
			fieldValue{*schema.Max, true}, fieldValue{*schema.Max + step, false},
			fieldValue{json.Number("1e999"), false})
	}
	for _, member := range schema.Enum {
		values = append(values, fieldValue{member, true})
	}
	if timeSuffix, isDate := map[string]string{"date": "", "date-time": "T00:00:00Z"}[schema.Format]; isDate {
		for date, isValid := range map[string]bool{
			"1970-01-01": true, "2100-12-31": true, "1969-12-31": false, "2101-01-01": false,
			"0000-01-01": false, "99999-01-01": false, "2026-02-31": false,
		} {
			values = append(values, fieldValue{date + timeSuffix, isValid})
		}
	}
	return values
}

func isFieldRefused(result apitest.BatchResult, fieldName string) bool {
	return result.Code == domain.CodeValidationFailed && result.FieldErrors[fieldName] != ""
}

func TestPayloadFieldsHaveTheContractsLimits(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	casesBySchemaName := map[string]operationCase{}
	for _, testCase := range operationCases {
		casesBySchemaName[testCase.schemaName] = testCase
	}

	for schemaName, testCase := range casesBySchemaName {
		schema := apitest.GetContract(t).Components.Schemas[schemaName].Value
		payload := testCase.buildPayload(fixture{farm, t, farm.Manager})

		for fieldName, property := range schema.Properties {
			t.Run(schemaName+"/"+fieldName, func(t *testing.T) {
				values := listBoundaryValues(property.Value)

				results := farm.Manager.PushBatch(t, apitest.MapSlice(values, func(field fieldValue) object {
					return apitest.NewOperation(testCase.op, payload.With(object{fieldName: field.value}))
				})...)

				for index, field := range values {
					if isFieldRefused(results[index], fieldName) == field.isValid {
						t.Errorf("value=%.30q: expected isValid=%t, actual result=%+v", fmt.Sprint(field.value), field.isValid, results[index])
					}
				}
			})
		}
		for _, fieldName := range schema.Required {
			t.Run(schemaName+"/"+fieldName+" is required", func(t *testing.T) {
				incomplete := maps.Clone(payload)
				delete(incomplete, fieldName)

				expectFieldError(t, farm.Manager.Push(t, apitest.NewOperation(testCase.op, incomplete)), fieldName)
			})
		}
	}

	t.Run("every stored value can be pulled", func(t *testing.T) {
		farm.Manager.Get(t, "/sync").ExpectStatus(t, 200)
	})
}

func TestAPullReturnsTheRecordsThatAnOperationReturned(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	cursor := ""
	for _, testCase := range operationCases {
		t.Run(testCase.getName(), func(t *testing.T) {
			operation := apitest.NewOperation(testCase.op, testCase.buildPayload(fixture{farm, t, farm.Manager}))
			cursor = farm.Manager.Pull(t, cursor).Cursor

			expected := farm.Manager.Apply(t, operation)

			expect.Equal(t, expected, farm.Manager.Pull(t, cursor).Records)
		})
	}
}

func TestRecordsHoldEveryPayloadFieldAsSent(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	for _, testCase := range operationCases {
		// A shift stores the clock fields under other names.
		if testCase.schemaName == "ClockPayload" {
			continue
		}
		t.Run(testCase.getName(), func(t *testing.T) {
			payload := testCase.buildPayload(fixture{farm, t, farm.Manager})

			response := farm.Manager.Push(t, apitest.NewOperation(testCase.op, payload)).ExpectStatus(t, 200)

			for fieldName, value := range payload {
				encoded, err := json.Marshal(value)
				expect.NoError(t, err)
				expect.Contains(t, string(response.Body), fmt.Sprintf("%q:%s", fieldName, encoded))
			}
		})
	}
}

func TestAnInvalidOperationNamesItsFieldAndStoresNothing(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	netID := farm.AddNet(t, nil)
	cursor := farm.Manager.Pull(t, "").Cursor
	newClockIn := func(fields object) object {
		return apitest.NewOperation("shift.clock_in", fields.With(object{"id": apitest.NewID(), "at": pastTimestamp}))
	}
	operationsByFieldName := map[string]object{
		"id":             newWash(netID, 1).With(object{"id": "A0000000-0000-4000-8000-000000000000"}),
		"op":             newWash(netID, 1).With(object{"op": "event.\x00"}),
		"payload":        newWash(netID, 1).With(object{"payload": "wash"}),
		"createdAt":      newWash(netID, 1).With(object{"createdAt": "99999-01-01T00:00:00Z"}),
		"version":        newWash(netID, 0),
		"at":             apitest.NewEvent(netID, domain.EventWash, object{"at": "0000-01-01T00:00:00+01:00"}),
		"byMemberId":     apitest.NewEvent(netID, domain.EventWash, object{"byMemberId": apitest.NewID()}),
		"NOTE":           apitest.NewEvent(netID, domain.EventWash, object{"NOTE": "Mussels"}),
		"no\x00te":       apitest.NewEvent(netID, domain.EventWash, object{"no\x00te": "Mussels"}),
		"chemical":       apitest.NewEvent(netID, domain.EventWash, object{"chemical": "Copper oxide"}),
		"statusAction":   apitest.NewEvent(netID, domain.EventScan, object{"statusAction": "deploy"}),
		"toLocationId":   apitest.NewEvent(netID, domain.EventStatusChange, object{"statusAction": "mark_dirty", "toLocationId": farm.CageID}),
		"lat":            newClockIn(object{"locationDenied": false, "lon": 8.7}),
		"lon":            newClockIn(object{"locationDenied": false, "lat": 63.7}),
		"locationDenied": newClockIn(object{"locationDenied": true, "lat": 63.7, "lon": 8.7}),
	}
	for fieldName, operation := range operationsByFieldName {
		t.Run(fieldName, func(t *testing.T) {
			expectFieldError(t, farm.Manager.Push(t, operation), fieldName)

			expect.Equal(t, cursor, farm.Manager.Pull(t, cursor).Cursor)
		})
	}
}

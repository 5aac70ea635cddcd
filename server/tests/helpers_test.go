package tests

import (
	"maps"
	"slices"
	"testing"
	"time"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

type object = apitest.Object

const (
	newPassword = "a-new-password"
	day         = 24 * time.Hour
)

func resetPassword(t *testing.T, server *apitest.Server, email, code string) apitest.Response {
	t.Helper()
	return server.Post(t, "/auth/reset-password", object{"email": email, "verificationCode": code, "password": newPassword})
}

// getWrongCode returns a well-formed code that differs from code.
func getWrongCode(code string) string {
	if code == "00000000" {
		return "11111111"
	}
	return "00000000"
}

// expectFieldError expects validation_failed for fieldName alone, and returns that field's message.
func expectFieldError(t *testing.T, response apitest.Response, fieldName string) string {
	t.Helper()
	fieldErrors := response.ExpectError(t, 422, domain.CodeValidationFailed).FieldErrors
	expect.Equal(t, []string{fieldName}, slices.Collect(maps.Keys(fieldErrors)))
	return fieldErrors[fieldName]
}

// countStatuses starts requestCount requests at once, and counts their responses by status.
func countStatuses(requestCount int, startRequest func(index int) func() apitest.Response) map[int]int {
	counts := map[int]int{}
	for _, wait := range generateItems(requestCount, startRequest) {
		counts[wait().Status]++
	}
	return counts
}

func generateItems[Item any](count int, createItem func(index int) Item) []Item {
	items := make([]Item, count)
	for index := range items {
		items[index] = createItem(index)
	}
	return items
}

func listEventIDs(records domain.Records) []string {
	return apitest.MapSlice(records.Events, func(event domain.Event) string { return event.ID })
}

func listShiftIDs(records domain.Records) []string {
	return apitest.MapSlice(records.Shifts, func(shift domain.Shift) string { return shift.ID })
}

func pullAlertTexts(t *testing.T, client apitest.Client, kind domain.AlertKind) []string {
	t.Helper()
	var texts []string
	for _, alert := range client.PullRecords(t).Alerts {
		if alert.Kind == kind {
			texts = append(texts, alert.Text)
		}
	}
	return texts
}

func newSiteOperation(name string) object {
	return apitest.NewOperation("site.create", object{"id": apitest.NewID(), "name": name})
}

func newWash(netID string, version int) object {
	return apitest.NewEvent(netID, domain.EventWash, nil).With(object{"version": version})
}

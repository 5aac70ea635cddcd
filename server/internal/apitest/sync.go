package apitest

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"

	"netloft/server/internal/domain"
	"netloft/server/internal/pull"
)

func NewID() string {
	return uuid.NewString()
}

func NewOperation(op string, payload Object) Object {
	return Object{"id": NewID(), "op": op, "payload": payload, "createdAt": time.Now()}
}

func NewEventPayload(netID string, eventType domain.EventType, fields Object) Object {
	return Object{"id": NewID(), "netId": netID, "type": eventType, "at": time.Now()}.With(fields)
}

// NewEvent returns an event.create operation.
func NewEvent(netID string, eventType domain.EventType, fields Object) Object {
	return NewOperation("event.create", NewEventPayload(netID, eventType, fields))
}

// Push sends one operation.
func (c Client) Push(t *testing.T, operation any) Response {
	t.Helper()
	return c.Post(t, "/outbox", operation)
}

// Apply sends an operation that must be accepted, and returns the records that it changed.
func (c Client) Apply(t *testing.T, operation Object) domain.Records {
	t.Helper()
	return Decode[struct{ Records domain.Records }](t, c.Push(t, operation).ExpectStatus(t, http.StatusOK)).Records
}

type BatchResult struct {
	Status int
	domain.Error
}

type BatchResults []BatchResult

func (r BatchResults) ListStatuses() []int {
	return MapSlice(r, func(result BatchResult) int { return result.Status })
}

func (c Client) PushBatch(t *testing.T, operations ...Object) BatchResults {
	t.Helper()
	response := c.Post(t, "/outbox/batch", Object{"operations": operations}).ExpectStatus(t, http.StatusOK)
	return Decode[struct{ Results BatchResults }](t, response).Results
}

// Pull returns the page after cursor, which is empty for the first page.
func (c Client) Pull(t *testing.T, cursor string) pull.Page {
	t.Helper()
	return Decode[pull.Page](t, c.Get(t, "/sync?since="+url.QueryEscape(cursor)).ExpectStatus(t, http.StatusOK))
}

// PullRecords returns the first page's records, which is all of them in a test's organisation.
func (c Client) PullRecords(t *testing.T) domain.Records {
	t.Helper()
	return c.Pull(t, "").Records
}

func MapSlice[Item, Result any](items []Item, convert func(Item) Result) []Result {
	results := make([]Result, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}

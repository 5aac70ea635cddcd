package tests

import (
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

func TestRequestLimits(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	manager := farm.Manager

	for requestPath, maxBytes := range map[string]int{"/auth/login": 64 << 10, "/outbox": 64 << 10, "/outbox/batch": 2 << 20} {
		t.Run("an oversized body gets the limit of "+requestPath, func(t *testing.T) {
			response := manager.Post(t, requestPath, apitest.RawBody(strings.Repeat(" ", maxBytes+1)))

			expect.Contains(t, response.ExpectError(t, 413, domain.CodeRequestTooLarge).Message, strconv.Itoa(maxBytes))
		})
	}

	// net/http answers this itself, so the response is not in openapi.yaml.
	t.Run("oversized headers get 431", func(t *testing.T) {
		response, err := http.Get("http://" + manager.Address + "/sync?since=" + strings.Repeat("a", 24<<10))
		expect.NoError(t, err)
		expect.NoError(t, response.Body.Close())

		expect.Equal(t, 431, response.StatusCode)
	})

	t.Run("a batch holds 500 nets with every field and a full note", func(t *testing.T) {
		operations := generateItems(500, func(int) object {
			payload := buildNetForm(fixture{farm, t, manager}, apitest.NewID())
			return apitest.NewOperation("net.create", payload.With(object{"note": strings.Repeat("n", 2000)}))
		})

		expect.Equal(t, slices.Repeat([]int{200}, 500), manager.PushBatch(t, operations...).ListStatuses())
	})

	t.Run("a batch of 501 gets the limit", func(t *testing.T) {
		response := manager.Post(t, "/outbox/batch", object{"operations": make([]object, 501)})

		expect.Equal(t, "operations must be at most 500 items", expectFieldError(t, response, "operations"))
	})

	t.Run("long text gets the limit", func(t *testing.T) {
		response := manager.Push(t, newSiteOperation(strings.Repeat("n", 101)))

		expect.Equal(t, "name must be at most 100 characters", expectFieldError(t, response, "name"))
	})
}

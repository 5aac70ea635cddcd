package tests

import (
	"cmp"
	"fmt"
	"maps"
	"strconv"
	"strings"
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

// The callers that are not an active member of the farm. The others are named after their role.
const (
	anonymous          = "no token"
	deactivatedManager = "deactivated manager"
	unaffiliated       = "no organisation"
	outsider           = "manager of another organisation"
)

func createCallers(t *testing.T, farm apitest.Farm) map[string]apitest.Client {
	t.Helper()
	callers := map[string]apitest.Client{
		anonymous:                  farm.Server.Client,
		deactivatedManager:         farm.AddMember(t, domain.RoleManager),
		unaffiliated:               farm.Server.Register(t),
		outsider:                   farm.Server.CreateFarm(t).Manager,
		string(domain.RoleManager): farm.Manager,
	}
	farm.UpdateMember(t, callers[deactivatedManager], object{"active": false})
	for _, role := range allCrewRoles {
		callers[string(role)] = farm.AddMember(t, role)
	}
	return callers
}

// describeOutcome returns the status, followed by the error code if there is one.
func describeOutcome(t *testing.T, response apitest.Response) string {
	t.Helper()
	if response.Status < 400 {
		return strconv.Itoa(response.Status)
	}
	return fmt.Sprintf("%d %s", response.Status, apitest.Decode[domain.Error](t, response).Code)
}

// describeBatchOutcome is describeOutcome for operation in a batch of its own.
func describeBatchOutcome(t *testing.T, caller apitest.Client, operation object) string {
	t.Helper()
	response := caller.Post(t, "/outbox/batch", object{"operations": []object{operation}})
	if response.Status != 200 {
		return describeOutcome(t, response)
	}
	result := apitest.Decode[struct{ Results apitest.BatchResults }](t, response).Results[0]
	return strings.TrimSpace(fmt.Sprintf("%d %s", result.Status, result.Code))
}

// outcomes holds the expected outcome for each caller, with everyoneElse for those not listed.
type outcomes map[string]string

const everyoneElse = ""

func (o outcomes) getExpected(callerName string) string {
	return cmp.Or(o[callerName], o[everyoneElse])
}

// requireMember adds the outcomes of a route that needs an active member of an organisation.
func requireMember(routeOutcomes outcomes) outcomes {
	merged := outcomes{
		anonymous:          "401 unauthorized",
		deactivatedManager: "403 member_deactivated",
		unaffiliated:       "403 organisation_required",
	}
	maps.Copy(merged, routeOutcomes)
	return merged
}

func TestOperationAccess(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	callers := createCallers(t, farm)
	// TestAnotherOrganisationsIDs covers this caller.
	delete(callers, outsider)

	for _, testCase := range operationCases {
		expected := requireMember(outcomes{"manager": "200", everyoneElse: "403 forbidden"})
		for _, role := range testCase.crewRoles {
			expected[string(role)] = "200"
		}
		for callerName, caller := range callers {
			owner := caller
			if caller.OrgID == "" || callerName == deactivatedManager {
				owner = farm.Manager
			}
			t.Run(testCase.getName()+"/"+callerName+"/alone", func(t *testing.T) {
				operation := apitest.NewOperation(testCase.op, testCase.buildPayload(fixture{farm, t, owner}))

				expect.Equal(t, expected.getExpected(callerName), describeOutcome(t, caller.Push(t, operation)))
			})
			t.Run(testCase.getName()+"/"+callerName+"/in a batch", func(t *testing.T) {
				operation := apitest.NewOperation(testCase.op, testCase.buildPayload(fixture{farm, t, owner}))

				expect.Equal(t, expected.getExpected(callerName), describeBatchOutcome(t, caller, operation))
			})
		}
	}
}

func TestAnotherOrganisationsIDs(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	otherFarm := farm.Server.CreateFarm(t)
	cursor := ""

	for _, testCase := range operationCases {
		for _, fieldName := range []string{"id", "siteId", "locationId", "netId", "toLocationId", "assigneeId"} {
			if apitest.GetContract(t).Components.Schemas[testCase.schemaName].Value.Properties[fieldName] == nil {
				continue
			}
			foreignPayload := testCase.buildPayload(fixture{otherFarm, t, otherFarm.Manager})
			if foreignPayload[fieldName] == nil {
				continue
			}
			t.Run(testCase.getName()+"/"+fieldName, func(t *testing.T) {
				foreignOperation := apitest.NewOperation(testCase.op, foreignPayload)
				payload := testCase.buildPayload(fixture{farm, t, farm.Manager}).With(object{fieldName: foreignPayload[fieldName]})
				// A new record's id is scoped to its organisation, so there the id is still unused.
				expectedStatus := 422
				if fieldName == "id" && (strings.HasSuffix(testCase.op, ".create") || testCase.op == "shift.clock_in") {
					otherFarm.Manager.Apply(t, foreignOperation)
					expectedStatus = 200
				}
				cursor = otherFarm.Manager.Pull(t, cursor).Cursor

				response := farm.Manager.Push(t, apitest.NewOperation(testCase.op, payload)).ExpectStatus(t, expectedStatus)

				expect.NotContains(t, string(response.Body), otherFarm.Manager.OrgID)
				expect.Equal(t, cursor, otherFarm.Manager.Pull(t, cursor).Cursor)
			})
		}
	}
}

func TestOrganisationsAreIsolated(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	otherFarm := farm.Server.CreateFarm(t)

	t.Run("the same operation id and record id make a separate record", func(t *testing.T) {
		siteID := apitest.NewID()
		operation := apitest.NewOperation("site.create", object{"id": siteID, "name": "Theirs"})
		otherFarm.Manager.Apply(t, operation)
		expected := otherFarm.Manager.PullRecords(t)

		changes := farm.Manager.Apply(t, operation.With(object{"payload": object{"id": siteID, "name": "Ours"}}))

		expect.Equal(t, []domain.Site{{ID: siteID, OrgID: farm.Manager.OrgID, Name: "Ours"}}, changes.Sites)
		expect.Equal(t, expected, otherFarm.Manager.PullRecords(t))
	})

	t.Run("a stale version does not return the other's net", func(t *testing.T) {
		farm.Manager.Push(t, newWash(otherFarm.AddNet(t, nil), 7)).ExpectError(t, 422, domain.CodeNetNotFound)
	})

	t.Run("both can use the same code and tag", func(t *testing.T) {
		for _, owner := range []apitest.Farm{farm, otherFarm} {
			link := apitest.NewOperation("net.link_tag", object{"id": owner.AddNet(t, object{"code": "N-1"}), "tagUid": "04AABBCC"})

			owner.Manager.Push(t, link).ExpectStatus(t, 200)
		}
	})
}

package apitest

import (
	"net/http"
	"testing"
	"time"

	"netloft/server/internal/auth"
	"netloft/server/internal/domain"
)

// Password is the password of every account that the fixtures create.
const Password = "fixture-password"

func NewEmail() string {
	return NewID() + "@example.test"
}

// NewRegistration returns a body for /auth/register or /auth/accept-invitation.
func NewRegistration(email, code string) Object {
	return Object{"email": email, "verificationCode": code, "name": "Kari Nordmann", "password": Password}
}

// RequestCode asks for an email code, and reads it from the mail.
func (s *Server) RequestCode(t *testing.T, email string) string {
	t.Helper()
	s.Post(t, "/auth/email-codes", Object{"email": email}).ExpectStatus(t, http.StatusAccepted)
	return s.Mail.WaitForCode(t, email)
}

// Register creates an account with no organisation.
func (s *Server) Register(t *testing.T) Client {
	t.Helper()
	email := NewEmail()
	return s.NewSession(t, email, s.Post(t, "/auth/register", NewRegistration(email, s.RequestCode(t, email))))
}

// AcceptInvitation joins with the code in the oldest unread mail to email.
func (s *Server) AcceptInvitation(t *testing.T, email string) Client {
	t.Helper()
	return s.NewSession(t, email, s.Post(t, "/auth/accept-invitation", NewRegistration(email, s.Mail.WaitForCode(t, email))))
}

func (s *Server) Login(t *testing.T, email, password string) Response {
	t.Helper()
	return s.Post(t, "/auth/login", Object{"email": email, "password": password})
}

// NewSession returns a client with the tokens in response.
func (s *Server) NewSession(t *testing.T, email string, response Response) Client {
	t.Helper()
	client := s.Client
	client.Email = email
	client.Tokens = Decode[auth.Tokens](t, response.ExpectStatus(t, http.StatusOK))
	return client
}

func (c Client) Refresh(t *testing.T) Response {
	t.Helper()
	return c.Post(t, "/auth/refresh", Object{"refreshToken": c.RefreshToken})
}

func (c Client) Invite(t *testing.T, email string, role domain.Role) domain.Invitation {
	t.Helper()
	response := c.Post(t, "/invitations", Object{"email": email, "role": role})
	return Decode[domain.Invitation](t, response.ExpectStatus(t, http.StatusCreated))
}

// EnableAlerts stores a push token.
func (c Client) EnableAlerts(t *testing.T) Client {
	t.Helper()
	c.Send(t, http.MethodPut, "/me/push-token", Object{"pushToken": "local:" + c.MemberID}).ExpectStatus(t, http.StatusNoContent)
	return c
}

// NewSetup returns a body for /organisations.
func NewSetup() Object {
	return Object{"name": "Frøya Havbruk", "siteName": "North site", "timeZone": "Europe/Oslo"}
}

// Farm is an organisation with a manager, and one site with a cage and a warehouse.
type Farm struct {
	Server      *Server
	Manager     Client
	SiteID      string
	CageID      string
	WarehouseID string
}

// StartFarm creates a Farm on a new server.
func StartFarm(t *testing.T, options ...Option) Farm {
	t.Helper()
	return StartServer(t, options...).CreateFarm(t)
}

func (s *Server) CreateFarm(t *testing.T) Farm {
	t.Helper()
	farm := Farm{Server: s, Manager: s.Register(t)}
	farm.Manager.Post(t, "/organisations", NewSetup()).ExpectStatus(t, http.StatusCreated)
	site := farm.Manager.PullRecords(t).Sites[0]
	farm.SiteID, farm.Manager.OrgID = site.ID, site.OrgID
	farm.CageID = farm.AddLocation(t, domain.LocationCage)
	farm.WarehouseID = farm.AddLocation(t, domain.LocationWarehouse)
	return farm
}

func (f Farm) AddMember(t *testing.T, role domain.Role) Client {
	t.Helper()
	email := NewEmail()
	f.Manager.Invite(t, email, role)
	return f.Server.AcceptInvitation(t, email)
}

func (f Farm) UpdateMember(t *testing.T, member Client, fields Object) {
	t.Helper()
	f.Manager.Apply(t, NewOperation("member.update", fields.With(Object{"id": member.MemberID})))
}

// Create applies an operation that creates a record with fields, and returns the record's id.
func (c Client) Create(t *testing.T, op string, fields Object) string {
	t.Helper()
	id := NewID()
	c.Apply(t, NewOperation(op, fields.With(Object{"id": id})))
	return id
}

func (f Farm) AddLocation(t *testing.T, kind domain.LocationKind) string {
	t.Helper()
	return f.Manager.Create(t, "location.create", Object{"siteId": f.SiteID, "name": kind, "kind": kind})
}

// AddNet creates a clean net at the cage, unless fields say otherwise.
func (f Farm) AddNet(t *testing.T, fields Object) string {
	t.Helper()
	return f.Manager.Create(t, "net.create", Object{"code": NewID(), "locationId": f.CageID}.With(fields))
}

func NewTaskPayload(netID string, taskType domain.EventType, assignee Client) Object {
	return Object{"id": NewID(), "netId": netID, "type": taskType, "assigneeId": assignee.MemberID, "dueDate": "2027-03-15"}
}

func (f Farm) AddTask(t *testing.T, netID string, taskType domain.EventType, assignee Client) string {
	t.Helper()
	return f.Manager.Create(t, "task.create", NewTaskPayload(netID, taskType, assignee))
}

func NewClockPayload(shiftID string) Object {
	return Object{"id": shiftID, "at": time.Now(), "locationDenied": false, "lat": 63.7, "lon": 8.7}
}

// ClockIn returns the new shift's id.
func (c Client) ClockIn(t *testing.T) string {
	t.Helper()
	return c.Create(t, "shift.clock_in", NewClockPayload(NewID()))
}

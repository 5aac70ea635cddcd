package domain

import "time"

// The JSON form of these types is defined in openapi.yaml. Ids are lower-case UUIDs, and calendar
// dates are YYYY-MM-DD strings.

type Organisation struct {
	ID        string    `json:"id"`
	Name      string    `json:"name"`
	TimeZone  string    `json:"timeZone"`
	CreatedAt time.Time `json:"createdAt"`
}

// Member has an empty OrgID and Role until the account creates or joins an organisation.
type Member struct {
	ID        string  `json:"id"`
	OrgID     string  `json:"orgId"`
	Name      string  `json:"name"`
	Email     Email   `json:"email"`
	Role      Role    `json:"role"`
	Active    bool    `json:"active"`
	PushToken *string `json:"pushToken,omitempty"`
}

// Account is a member with the credentials that never leave the server.
type Account struct {
	Member
	PasswordHash string `json:"-"`
	// TokenVersion is raised with each new password, which revokes the tokens issued before it.
	TokenVersion int `json:"-"`
}

type Invitation struct {
	ID        string    `json:"id"`
	OrgID     string    `json:"-"`
	Email     Email     `json:"email"`
	Role      Role      `json:"role"`
	InvitedBy string    `json:"-"`
	ExpiresAt time.Time `json:"expiresAt"`
	Deleted   bool      `json:"deleted,omitempty"`
}

type Site struct {
	ID            string  `json:"id"`
	OrgID         string  `json:"orgId"`
	Name          string  `json:"name"`
	LicenceNumber *string `json:"licenceNumber,omitempty"`
	Deleted       bool    `json:"deleted,omitempty"`
}

type Location struct {
	ID      string       `json:"id"`
	OrgID   string       `json:"-"`
	SiteID  string       `json:"siteId"`
	Name    string       `json:"name"`
	Kind    LocationKind `json:"kind"`
	Deleted bool         `json:"deleted,omitempty"`
}

// Net has a nil interval for work that it never needs.
type Net struct {
	ID                    string     `json:"id"`
	OrgID                 string     `json:"orgId"`
	Code                  string     `json:"code"`
	TagUID                *string    `json:"tagUid,omitempty"`
	Name                  *string    `json:"name,omitempty"`
	Material              *string    `json:"material,omitempty"`
	MeshMm                *float64   `json:"meshMm,omitempty"`
	CircumferenceM        *float64   `json:"circumferenceM,omitempty"`
	DepthM                *float64   `json:"depthM,omitempty"`
	Manufacturer          *string    `json:"manufacturer,omitempty"`
	Supplier              *string    `json:"supplier,omitempty"`
	SerialNumber          *string    `json:"serialNumber,omitempty"`
	PurchaseDate          *string    `json:"purchaseDate,omitempty"`
	Note                  *string    `json:"note,omitempty"`
	Status                NetStatus  `json:"status"`
	StatusChangedAt       *time.Time `json:"statusChangedAt,omitempty"`
	SiteID                string     `json:"siteId"`
	LocationID            string     `json:"locationId"`
	LocationChangedAt     *time.Time `json:"locationChangedAt,omitempty"`
	TestIntervalDays      *int       `json:"testIntervalDays"`
	TreatmentIntervalDays *int       `json:"treatmentIntervalDays"`
	MinimumStrengthKg     float64    `json:"minimumStrengthKg"`
	InitialTestAt         *time.Time `json:"initialTestAt,omitempty"`
	InitialTestResultKg   *float64   `json:"initialTestResultKg,omitempty"`
	InitialTreatmentAt    *time.Time `json:"initialTreatmentAt,omitempty"`
	LastTestAt            *time.Time `json:"lastTestAt,omitempty"`
	TestResultKg          *float64   `json:"testResultKg,omitempty"`
	TestPassed            *bool      `json:"testPassed,omitempty"`
	LastTreatmentAt       *time.Time `json:"lastTreatmentAt,omitempty"`
	Archived              bool       `json:"archived"`
	Version               int        `json:"version"`
	CreatedAt             time.Time  `json:"createdAt"`
	UpdatedAt             time.Time  `json:"updatedAt"`
}

type Event struct {
	ID                   string        `json:"id"`
	OrgID                string        `json:"orgId"`
	NetID                string        `json:"netId"`
	Type                 EventType     `json:"type"`
	ByMemberID           string        `json:"byMemberId"`
	At                   time.Time     `json:"at"`
	ReceivedAt           time.Time     `json:"receivedAt"`
	NetVersion           *int          `json:"netVersion,omitempty"`
	StatusAction         *StatusAction `json:"statusAction,omitempty"`
	FromStatus           *NetStatus    `json:"fromStatus,omitempty"`
	ToStatus             *NetStatus    `json:"toStatus,omitempty"`
	FromLocationID       *string       `json:"fromLocationId,omitempty"`
	ToLocationID         *string       `json:"toLocationId,omitempty"`
	Chemical             *string       `json:"chemical,omitempty"`
	Dosage               *string       `json:"dosage,omitempty"`
	RepairNote           *string       `json:"repairNote,omitempty"`
	HolesFound           *int          `json:"holesFound,omitempty"`
	RepairFinished       *bool         `json:"repairFinished,omitempty"`
	BreakingStrengthKg   *float64      `json:"breakingStrengthKg,omitempty"`
	MinimumStrengthKg    *float64      `json:"minimumStrengthKg,omitempty"`
	Passed               *bool         `json:"passed,omitempty"`
	Note                 *string       `json:"note,omitempty"`
	IsHistoryOnly        bool          `json:"isHistoryOnly,omitempty"`
	IsFailedTestOverride bool          `json:"isFailedTestOverride,omitempty"`
	VoidedAt             *time.Time    `json:"voidedAt,omitempty"`
	VoidedBy             *string       `json:"voidedBy,omitempty"`
	VoidReason           *string       `json:"voidReason,omitempty"`
}

// Task asks its assignee to log an event of Type, which is a wash or an inspection.
type Task struct {
	ID          string     `json:"id"`
	OrgID       string     `json:"orgId"`
	NetID       string     `json:"netId"`
	Type        EventType  `json:"type"`
	AssigneeID  string     `json:"assigneeId"`
	CreatedBy   string     `json:"createdBy"`
	CreatedAt   time.Time  `json:"createdAt"`
	DueDate     string     `json:"dueDate"`
	Status      TaskStatus `json:"status"`
	Note        *string    `json:"note,omitempty"`
	DoneEventID *string    `json:"doneEventId,omitempty"`
}

type Shift struct {
	ID               string     `json:"id"`
	OrgID            string     `json:"-"`
	MemberID         string     `json:"memberId"`
	InAt             time.Time  `json:"inAt"`
	InLat            *float64   `json:"inLat,omitempty"`
	InLon            *float64   `json:"inLon,omitempty"`
	OutAt            *time.Time `json:"outAt,omitempty"`
	OutLat           *float64   `json:"outLat,omitempty"`
	OutLon           *float64   `json:"outLon,omitempty"`
	LocationDenied   bool       `json:"locationDenied"`
	OriginalInAt     *time.Time `json:"originalInAt,omitempty"`
	OriginalOutAt    *time.Time `json:"originalOutAt,omitempty"`
	CorrectedAt      *time.Time `json:"correctedAt,omitempty"`
	CorrectedBy      *string    `json:"correctedBy,omitempty"`
	CorrectionReason *string    `json:"correctionReason,omitempty"`
}

type Alert struct {
	ID       string    `json:"id"`
	OrgID    string    `json:"-"`
	MemberID string    `json:"memberId"`
	Kind     AlertKind `json:"kind"`
	At       time.Time `json:"at"`
	Text     string    `json:"text"`
}

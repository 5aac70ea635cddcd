package domain

import (
	"errors"
	"time"
)

const (
	defaultTestIntervalDays      = 365
	defaultTreatmentIntervalDays = 180
)

// NetFields are the optional fields that NetCreate and NetUpdate share.
type NetFields struct {
	Name                  Nullable[string]    `json:"name" validate:"omitnil,text"`
	Material              Nullable[string]    `json:"material" validate:"omitnil,text"`
	MeshMm                Nullable[float64]   `json:"meshMm" validate:"omitnil,min=0.1,max=1000"`
	CircumferenceM        Nullable[float64]   `json:"circumferenceM" validate:"omitnil,min=0.1,max=2000"`
	DepthM                Nullable[float64]   `json:"depthM" validate:"omitnil,min=0.1,max=500"`
	TestIntervalDays      Nullable[int]       `json:"testIntervalDays" validate:"omitnil,interval_days"`
	TreatmentIntervalDays Nullable[int]       `json:"treatmentIntervalDays" validate:"omitnil,interval_days"`
	MinimumStrengthKg     *float64            `json:"minimumStrengthKg" validate:"omitnil,strength_kg"`
	InitialTestAt         Nullable[time.Time] `json:"initialTestAt" validate:"omitnil,timestamp"`
	InitialTestResultKg   Nullable[float64]   `json:"initialTestResultKg" validate:"omitnil,strength_kg"`
	InitialTreatmentAt    Nullable[time.Time] `json:"initialTreatmentAt" validate:"omitnil,timestamp"`
	Manufacturer          Nullable[string]    `json:"manufacturer" validate:"omitnil,text"`
	Supplier              Nullable[string]    `json:"supplier" validate:"omitnil,text"`
	SerialNumber          Nullable[string]    `json:"serialNumber" validate:"omitnil,text"`
	PurchaseDate          Nullable[string]    `json:"purchaseDate" validate:"omitnil,calendar_date"`
	Note                  Nullable[string]    `json:"note" validate:"omitnil,note"`
}

func (p *NetFields) changesLastMaintenance() bool {
	return p.InitialTestAt.IsSet || p.InitialTestResultKg.IsSet || p.InitialTreatmentAt.IsSet ||
		p.MinimumStrengthKg != nil
}

// mergeFields returns net with code and the fields applied.
func (p *NetFields) mergeFields(c ruleContext, net Net, code string) (Net, error) {
	if ownerID, isTaken := c.farm.netIDsByCode[NormalizeKey(code)]; isTaken && ownerID != net.ID {
		return Net{}, FieldErrorf(CodeDuplicateCode, "code", "code=%q belongs to net id=%s", code, ownerID)
	}
	net.Code = TrimText(code)
	net.Name = trimOptionalText(p.Name.merge(net.Name))
	net.Material = trimOptionalText(p.Material.merge(net.Material))
	net.MeshMm = p.MeshMm.merge(net.MeshMm)
	net.CircumferenceM = p.CircumferenceM.merge(net.CircumferenceM)
	net.DepthM = p.DepthM.merge(net.DepthM)
	net.TestIntervalDays = p.TestIntervalDays.merge(net.TestIntervalDays)
	net.TreatmentIntervalDays = p.TreatmentIntervalDays.merge(net.TreatmentIntervalDays)
	net.Manufacturer = trimOptionalText(p.Manufacturer.merge(net.Manufacturer))
	net.Supplier = trimOptionalText(p.Supplier.merge(net.Supplier))
	net.SerialNumber = trimOptionalText(p.SerialNumber.merge(net.SerialNumber))
	net.PurchaseDate = p.PurchaseDate.merge(net.PurchaseDate)
	net.Note = trimOptionalText(p.Note.merge(net.Note))
	if !p.changesLastMaintenance() {
		return net, nil
	}
	return p.mergeMaintenanceFields(c, net)
}

func (p *NetFields) mergeMaintenanceFields(c ruleContext, previous Net) (Net, error) {
	net := previous
	net.MinimumStrengthKg = getOrDefault(p.MinimumStrengthKg, net.MinimumStrengthKg)
	net.InitialTestAt = mergeInitialTime(c, p.InitialTestAt, net.InitialTestAt)
	net.InitialTestResultKg = p.InitialTestResultKg.merge(net.InitialTestResultKg)
	net.InitialTreatmentAt = mergeInitialTime(c, p.InitialTreatmentAt, net.InitialTreatmentAt)

	events := c.farm.listEffectiveEvents(net.ID)
	// An edit leaves no event, so only a later test or a void may clear a logged failure.
	if test, hasTest := findLastLoggedTest(previous, events); hasTest && test.isFailedTest() && isEarlier(test.At, net.InitialTestAt) {
		return Net{}, FieldErrorf(CodeFailedTest, "initialTestAt", "initialTestAt must not be later than failed test id=%s", test.ID)
	}
	return recomputeLastMaintenance(net, events), nil
}

// mergeInitialTime clamps a time in the future. The limit is c.createdAt, because c.now would still
// hide the tests that were logged while the operation waited in the outbox.
func mergeInitialTime(c ruleContext, change Nullable[time.Time], current *time.Time) *time.Time {
	if change.Value == nil {
		return change.merge(current)
	}
	return new(clampToNow(*change.Value, c.createdAt))
}

type NetCreate struct {
	ID         string     `json:"id" validate:"required,uuid4"`
	Code       string     `json:"code" validate:"required,net_code"`
	LocationID string     `json:"locationId" validate:"required,uuid4"`
	Status     *NetStatus `json:"status" validate:"omitnil,oneof=deployed clean dirty in_repair storage"`
	NetFields
}

func (p *NetCreate) selectRecords(s *Selection) {
	s.NetIDs = append(s.NetIDs, p.ID)
	s.NetCodes = append(s.NetCodes, NormalizeKey(p.Code))
	s.LocationIDs = append(s.LocationIDs, p.LocationID)
}

func (p *NetCreate) apply(c ruleContext) (Records, error) {
	if err := checkUnusedID(c.farm.nets, p.ID); err != nil {
		return Records{}, err
	}
	location, err := c.farm.requireLocation(p.LocationID, "locationId")
	if err != nil {
		return Records{}, err
	}
	status := getOrDefault(p.Status, StatusClean)
	if err := checkLocationKind(location, status, "locationId"); err != nil {
		return Records{}, err
	}
	defaults := Net{
		ID:                    p.ID,
		OrgID:                 c.sender.OrgID,
		Status:                status,
		SiteID:                location.SiteID,
		LocationID:            location.ID,
		TestIntervalDays:      new(defaultTestIntervalDays),
		TreatmentIntervalDays: new(defaultTreatmentIntervalDays),
		Version:               1,
		CreatedAt:             c.now,
		UpdatedAt:             c.now,
	}
	net, err := p.mergeFields(c, defaults, p.Code)
	if err != nil {
		return Records{}, err
	}
	return Records{Nets: []Net{net}}, nil
}

// NetUpdate records a move when LocationID differs from the net's location.
type NetUpdate struct {
	NetReference
	Code       *string `json:"code" validate:"omitnil,net_code"`
	LocationID *string `json:"locationId" validate:"omitnil,uuid4"`
	NetFields
}

func (p *NetUpdate) selectRecords(s *Selection) {
	p.NetReference.selectRecords(s)
	s.LocationIDs = appendOptional(s.LocationIDs, p.LocationID)
	if p.Code != nil {
		s.NetCodes = append(s.NetCodes, NormalizeKey(*p.Code))
	}
	if p.changesLastMaintenance() {
		s.HistoryNetIDs = append(s.HistoryNetIDs, p.ID)
	}
}

func (p *NetUpdate) apply(c ruleContext) (Records, error) {
	net, err := c.farm.requireUnarchivedNet(p.ID, "id")
	if err != nil {
		return Records{}, err
	}
	net, err = p.mergeFields(c, net, getOrDefault(p.Code, net.Code))
	if err != nil {
		return Records{}, err
	}
	if p.LocationID == nil || *p.LocationID == net.LocationID {
		return Records{Nets: []Net{incrementVersion(net, c.now)}}, nil
	}
	move := EventCreate{ID: c.operationID, NetID: net.ID, Type: EventMove, At: c.createdAt, ToLocationID: p.LocationID}
	changes, err := move.recordEvent(c, net)
	if rejection, isRejected := errors.AsType[*Error](err); isRejected {
		// The move rules name the event's field; this payload's field is locationId.
		return Records{}, FieldErrorf(rejection.Code, "locationId", "%s", rejection.Message)
	}
	return changes, err
}

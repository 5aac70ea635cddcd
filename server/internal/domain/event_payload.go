package domain

import "time"

// EventCreate has the fields of every event type. Validate limits each type to its own.
type EventCreate struct {
	ID                 string           `json:"id" validate:"required,uuid4"`
	NetID              string           `json:"netId" validate:"required,uuid4"`
	Type               EventType        `json:"type" validate:"required,event_type"`
	At                 time.Time        `json:"at" validate:"required,timestamp"`
	IsHistoryOnly      bool             `json:"isHistoryOnly"`
	StatusAction       *StatusAction    `json:"statusAction" validate:"omitnil,status_action"`
	ToLocationID       *string          `json:"toLocationId" validate:"omitnil,uuid4"`
	Chemical           *string          `json:"chemical" validate:"omitnil,name"`
	Dosage             Nullable[string] `json:"dosage" validate:"omitnil,text"`
	RepairNote         Nullable[string] `json:"repairNote" validate:"omitnil,note"`
	HolesFound         *int             `json:"holesFound" validate:"omitnil,min=0,max=10000"`
	RepairFinished     *bool            `json:"repairFinished"`
	BreakingStrengthKg *float64         `json:"breakingStrengthKg" validate:"omitnil,strength_kg"`
	Note               Nullable[string] `json:"note" validate:"omitnil,note"`
}

// Validate checks that the payload has the fields that its Type requires, and none of another type.
func (p *EventCreate) Validate() error {
	takesLocation := p.StatusAction != nil && transitions[*p.StatusAction].takesLocation
	reportsDamage := p.Type == EventRepair || p.Type == EventInspection
	fields := []struct {
		name                              string
		isPresent, isRequired, isOptional bool
	}{
		{name: "statusAction", isPresent: p.StatusAction != nil, isRequired: p.Type == EventStatusChange},
		{name: "toLocationId", isPresent: p.ToLocationID != nil, isRequired: p.Type == EventMove, isOptional: takesLocation},
		{name: "chemical", isPresent: p.Chemical != nil, isRequired: p.Type == EventTreatment},
		{name: "dosage", isPresent: p.Dosage.IsSet, isOptional: p.Type == EventTreatment},
		{name: "repairNote", isPresent: p.RepairNote.IsSet, isOptional: reportsDamage},
		{name: "holesFound", isPresent: p.HolesFound != nil, isOptional: reportsDamage},
		{name: "repairFinished", isPresent: p.RepairFinished != nil, isOptional: p.Type == EventRepair},
		{name: "breakingStrengthKg", isPresent: p.BreakingStrengthKg != nil, isRequired: p.Type == EventStrengthTest},
		{name: "note", isPresent: p.Note.IsSet, isOptional: p.Type != EventScan},
	}
	for _, field := range fields {
		if field.isRequired && !field.isPresent {
			return FieldErrorf(CodeValidationFailed, field.name, "%s is required with type=%s", field.name, p.Type)
		}
		if field.isPresent && !field.isRequired && !field.isOptional {
			return FieldErrorf(CodeValidationFailed, field.name, "%s is not allowed on this %s event", field.name, p.Type)
		}
	}
	return nil
}

func (p *EventCreate) selectRecords(s *Selection) {
	s.addNewEvent(p.ID, p.NetID)
	s.NetIDs = append(s.NetIDs, p.NetID)
	s.LocationIDs = appendOptional(s.LocationIDs, p.ToLocationID)
	if p.Type == EventWash || p.Type == EventInspection {
		s.OpenTaskNetIDs = append(s.OpenTaskNetIDs, p.NetID)
	}
}

func (p *EventCreate) isVersioned() bool {
	return p.Type != EventScan && p.Type != EventInspection && !p.IsHistoryOnly
}

func (p *EventCreate) findVersionedNet(farm *Farm) (Net, bool) {
	net, isFound := farm.nets[p.NetID]
	return net, isFound && p.isVersioned()
}

func (p *EventCreate) buildEvent(c ruleContext, net Net) Event {
	event := Event{
		ID:                 p.ID,
		OrgID:              net.OrgID,
		NetID:              net.ID,
		Type:               p.Type,
		ByMemberID:         c.sender.ID,
		At:                 clampToNow(p.At, c.now),
		ReceivedAt:         c.now,
		StatusAction:       p.StatusAction,
		ToLocationID:       p.ToLocationID,
		Chemical:           trimOptionalText(p.Chemical),
		Dosage:             trimOptionalText(p.Dosage.Value),
		RepairNote:         trimOptionalText(p.RepairNote.Value),
		HolesFound:         p.HolesFound,
		RepairFinished:     p.RepairFinished,
		BreakingStrengthKg: p.BreakingStrengthKg,
		Note:               trimOptionalText(p.Note.Value),
	}
	event.IsHistoryOnly = p.IsHistoryOnly || isSuperseded(net, event)
	if p.isVersioned() {
		event.NetVersion = new(net.Version + 1)
	}
	if p.Type == EventStrengthTest {
		event.MinimumStrengthKg = new(net.MinimumStrengthKg)
		event.Passed = new(net.isPassingResult(*p.BreakingStrengthKg))
	}
	return event
}

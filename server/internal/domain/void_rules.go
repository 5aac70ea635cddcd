package domain

import (
	"slices"
	"time"
)

type EventVoid struct {
	ID         string `json:"id" validate:"required,uuid4"`
	VoidReason string `json:"voidReason" validate:"required,reason"`
}

func (p *EventVoid) selectRecords(s *Selection) {
	s.EventIDs = append(s.EventIDs, p.ID)
	s.VoidedEventIDs = append(s.VoidedEventIDs, p.ID)
	s.HistoryNetIDs = append(s.HistoryNetIDs, s.netIDsByNewEventID[p.ID]...)
	s.HasAllLocations = true
}

func (p *EventVoid) findVersionedNet(farm *Farm) (Net, bool) {
	net, isFound := farm.nets[farm.events[p.ID].NetID]
	return net, isFound
}

func (p *EventVoid) apply(c ruleContext) (Records, error) {
	event, exists := c.farm.events[p.ID]
	if !exists {
		return Records{}, FieldErrorf(CodeEventNotFound, "id", "event id=%s does not exist", p.ID)
	}
	if event.Type == EventScan || event.VoidedAt != nil {
		return Records{}, Errorf(CodeEventNotVoidable, "event id=%s is a scan or is already voided", p.ID)
	}
	net, err := c.farm.requireUnarchivedNet(event.NetID, "id")
	if err != nil {
		return Records{}, err
	}

	otherEvents := slices.DeleteFunc(c.farm.listEffectiveEvents(net.ID), func(other Event) bool {
		return other.ID == event.ID
	})
	if isLastStateChange(net, event, otherEvents) {
		net = restorePreviousState(c.farm, net, event, otherEvents)
	}
	net = recomputeLastMaintenance(net, otherEvents)

	event.VoidedAt = new(c.createdAt)
	event.VoidedBy = new(c.sender.ID)
	event.VoidReason = new(TrimText(p.VoidReason))

	tasks := filterRows(c.farm.tasks, func(task Task) bool { return hasValue(task.DoneEventID, event.ID) })
	for index := range tasks {
		tasks[index].Status = TaskOpen
		tasks[index].DoneEventID = nil
	}
	return Records{Nets: []Net{incrementVersion(net, c.now)}, Events: []Event{event}, Tasks: tasks}, nil
}

func (e Event) hasStatusChange() bool {
	return e.ToStatus != nil
}

func (e Event) hasLocationChange() bool {
	return e.ToLocationID != nil
}

func (e Event) hasStateChange() bool {
	return e.isEffective() && (e.hasStatusChange() || e.hasLocationChange())
}

// isLastStateChange reports whether the net's status and location are still those that event left.
func isLastStateChange(net Net, event Event, otherEvents []Event) bool {
	hasLaterChange := slices.ContainsFunc(otherEvents, func(other Event) bool {
		return compareArrivals(other, event) > 0 && other.hasStateChange()
	})
	return event.hasStateChange() && !hasLaterChange &&
		getOrDefault(event.ToStatus, net.Status) == net.Status &&
		getOrDefault(event.ToLocationID, net.LocationID) == net.LocationID
}

func restorePreviousState(farm *Farm, net Net, event Event, otherEvents []Event) Net {
	status := getOrDefault(event.FromStatus, net.Status)
	location, exists := farm.locations[getOrDefault(event.FromLocationID, net.LocationID)]
	// The previous location can have been deleted, or have changed its kind, since the net left it.
	if !exists || location.Deleted || !location.allowsStatus(status) {
		return net
	}
	net.Status = status
	net.SiteID = location.SiteID
	net.LocationID = location.ID
	net.StatusChangedAt = findLatestEventTime(otherEvents, Event.hasStatusChange)
	net.LocationChangedAt = findLatestEventTime(otherEvents, Event.hasLocationChange)
	return net
}

func findLatestEventTime(events []Event, isMatch func(Event) bool) *time.Time {
	if event, isFound := findLatestEvent(events, isMatch); isFound {
		return new(event.At)
	}
	return nil
}

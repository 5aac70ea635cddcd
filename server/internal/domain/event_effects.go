package domain

func isLatestTest(net Net, event Event) bool {
	return event.Type == EventStrengthTest && !isEarlier(event.At, net.LastTestAt)
}

// findResultingStatus returns the status that event sets, or false when it leaves the status alone.
func findResultingStatus(net Net, event Event) (NetStatus, bool) {
	switch {
	case isEarlier(event.At, net.StatusChangedAt):
		return "", false
	case event.StatusAction != nil:
		return transitions[*event.StatusAction].toStatus, true
	case event.Type == EventWash, hasValue(event.RepairFinished, true):
		return StatusClean, true
	case event.Type == EventRepair, event.isFailedTest() && isLatestTest(net, event):
		return StatusInRepair, true
	default:
		return "", false
	}
}

// applyEventEffects returns the net after a valid event, and the event with the state it changed.
func applyEventEffects(farm *Farm, previous Net, event Event) (Net, Event) {
	net := previous
	event.IsFailedTestOverride = isDeployAfterFailedTest(previous, event)
	if status, setsStatus := findResultingStatus(previous, event); setsStatus {
		event.FromStatus = new(previous.Status)
		event.ToStatus = &status
		net.Status = status
		net.StatusChangedAt = new(event.At)
	}
	if event.ToLocationID != nil {
		event.FromLocationID = new(previous.LocationID)
		net.LocationID = *event.ToLocationID
		net.SiteID = farm.locations[net.LocationID].SiteID
		net.LocationChangedAt = new(event.At)
	}
	if isLatestTest(previous, event) {
		net = setLastTest(net, event)
	}
	if event.Type == EventTreatment && !isEarlier(event.At, previous.LastTreatmentAt) {
		net.LastTreatmentAt = new(event.At)
	}
	return net, event
}

package domain

// Selection names the stored records that the rules of some operations read. Loading it once lets a
// whole batch run in memory.
type Selection struct {
	MemberIDs []string
	// HasAllMembers selects every member of the organisation.
	HasAllMembers bool

	SiteIDs     []string
	LocationIDs []string
	// HasAllLocations selects every location of the organisation.
	HasAllLocations bool

	// NetIDs selects nets together with their current locations.
	NetIDs []string
	// NetCodes are in the form that NormalizeKey returns.
	NetCodes   []string
	NetTagUIDs []string
	// NetSiteIDs and NetLocationIDs select the nets that are at those sites and locations.
	NetSiteIDs     []string
	NetLocationIDs []string

	EventIDs []string
	// HistoryNetIDs selects the events that changed those nets.
	HistoryNetIDs []string
	// VoidedEventIDs selects those events' nets, the events that changed those nets, and the tasks
	// that those events completed.
	VoidedEventIDs []string

	// TaskIDs selects tasks together with their nets.
	TaskIDs []string
	// OpenTaskNetIDs selects the open tasks of those nets, and the organisation for its time zone.
	OpenTaskNetIDs []string

	ShiftIDs []string
	// HasOpenShifts selects the open shifts of MemberIDs.
	HasOpenShifts bool

	// netIDsByNewEventID finds the net when a batch voids an event that it also creates.
	netIDsByNewEventID map[string][]string
}

// SelectRecords returns what Farm.Apply reads when senderID sends operations.
func SelectRecords(senderID string, operations []Operation) Selection {
	selection := Selection{MemberIDs: []string{senderID}, netIDsByNewEventID: map[string][]string{}}
	for _, operation := range operations {
		operation.Payload.selectRecords(&selection)
		if update, isNetUpdate := operation.Payload.(*NetUpdate); isNetUpdate && update.LocationID != nil {
			// The move that the update records takes the operation's id.
			selection.addNewEvent(operation.ID, update.ID)
		}
	}
	return selection
}

func (s *Selection) addNewEvent(eventID, netID string) {
	s.EventIDs = append(s.EventIDs, eventID)
	s.netIDsByNewEventID[eventID] = append(s.netIDsByNewEventID[eventID], netID)
}

func appendOptional(ids []string, id *string) []string {
	if id == nil {
		return ids
	}
	return append(ids, *id)
}

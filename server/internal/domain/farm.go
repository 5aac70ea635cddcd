package domain

// Farm holds, in memory, the part of an organisation's records that a Selection named.
type Farm struct {
	organisation Organisation
	members      map[string]Member
	sites        map[string]Site
	locations    map[string]Location
	nets         map[string]Net
	events       map[string]Event
	tasks        map[string]Task
	shifts       map[string]Shift

	netIDsByCode    map[string]string
	eventIDsByNetID map[string][]string
}

func NewFarm(records Records) *Farm {
	farm := &Farm{
		members:         map[string]Member{},
		sites:           map[string]Site{},
		locations:       map[string]Location{},
		nets:            map[string]Net{},
		events:          map[string]Event{},
		tasks:           map[string]Task{},
		shifts:          map[string]Shift{},
		netIDsByCode:    map[string]string{},
		eventIDsByNetID: map[string][]string{},
	}
	farm.upsertRecords(records)
	return farm
}

func (f *Farm) upsertRecords(records Records) {
	for _, organisation := range records.Organisations {
		f.organisation = organisation
	}
	for _, member := range records.Members {
		f.members[member.ID] = member
	}
	for _, site := range records.Sites {
		f.sites[site.ID] = site
	}
	for _, location := range records.Locations {
		f.locations[location.ID] = location
	}
	for _, net := range records.Nets {
		if previous, exists := f.nets[net.ID]; exists {
			delete(f.netIDsByCode, NormalizeKey(previous.Code))
		}
		f.nets[net.ID] = net
		f.netIDsByCode[NormalizeKey(net.Code)] = net.ID
	}
	for _, event := range records.Events {
		if _, exists := f.events[event.ID]; !exists {
			f.eventIDsByNetID[event.NetID] = append(f.eventIDsByNetID[event.NetID], event.ID)
		}
		f.events[event.ID] = event
	}
	for _, task := range records.Tasks {
		f.tasks[task.ID] = task
	}
	for _, shift := range records.Shifts {
		f.shifts[shift.ID] = shift
	}
}

// listEffectiveEvents returns the events that count toward the state of net netID.
func (f *Farm) listEffectiveEvents(netID string) []Event {
	var events []Event
	for _, eventID := range f.eventIDsByNetID[netID] {
		if event := f.events[eventID]; event.isEffective() {
			events = append(events, event)
		}
	}
	return events
}

// hasNets counts archived nets too: restoring one must find its location as it was.
func (f *Farm) hasNets(locationID string) bool {
	return containsRow(f.nets, func(net Net) bool { return net.LocationID == locationID })
}

func filterRows[Row any](table map[string]Row, isMatch func(Row) bool) []Row {
	var rows []Row
	for _, row := range table {
		if isMatch(row) {
			rows = append(rows, row)
		}
	}
	return rows
}

func containsRow[Row any](table map[string]Row, isMatch func(Row) bool) bool {
	for _, row := range table {
		if isMatch(row) {
			return true
		}
	}
	return false
}

func checkUnusedID[Row any](table map[string]Row, id string) error {
	if _, exists := table[id]; exists {
		return FieldErrorf(CodeDuplicateID, "id", "a record with id=%s already exists", id)
	}
	return nil
}

func (f *Farm) requireSite(id, fieldName string) (Site, error) {
	site, exists := f.sites[id]
	if !exists || site.Deleted {
		return Site{}, FieldErrorf(CodeSiteNotFound, fieldName, "site id=%s does not exist", id)
	}
	return site, nil
}

func (f *Farm) requireLocation(id, fieldName string) (Location, error) {
	location, exists := f.locations[id]
	if !exists || location.Deleted {
		return Location{}, newLocationNotFoundError(id, fieldName)
	}
	return location, nil
}

func newLocationNotFoundError(id, fieldName string) error {
	return FieldErrorf(CodeLocationNotFound, fieldName, "location id=%s does not exist", id)
}

func (f *Farm) requireNet(id, fieldName string) (Net, error) {
	net, exists := f.nets[id]
	if !exists {
		return Net{}, FieldErrorf(CodeNetNotFound, fieldName, "net id=%s does not exist", id)
	}
	return net, nil
}

func (f *Farm) requireUnarchivedNet(id, fieldName string) (Net, error) {
	net, err := f.requireNet(id, fieldName)
	if err != nil {
		return Net{}, err
	}
	return net, net.checkUnarchived()
}

package domain

type LocationCreate struct {
	ID     string       `json:"id" validate:"required,uuid4"`
	SiteID string       `json:"siteId" validate:"required,uuid4"`
	Name   string       `json:"name" validate:"required,name"`
	Kind   LocationKind `json:"kind" validate:"required,location_kind"`
}

func (p *LocationCreate) selectRecords(s *Selection) {
	s.LocationIDs = append(s.LocationIDs, p.ID)
	s.SiteIDs = append(s.SiteIDs, p.SiteID)
}

func (p *LocationCreate) apply(c ruleContext) (Records, error) {
	if err := checkUnusedID(c.farm.locations, p.ID); err != nil {
		return Records{}, err
	}
	site, err := c.farm.requireSite(p.SiteID, "siteId")
	if err != nil {
		return Records{}, err
	}
	location := Location{ID: p.ID, OrgID: site.OrgID, SiteID: site.ID, Name: TrimText(p.Name), Kind: p.Kind}
	return Records{Locations: []Location{location}}, nil
}

type LocationUpdate struct {
	ID   string        `json:"id" validate:"required,uuid4"`
	Name *string       `json:"name" validate:"omitnil,name"`
	Kind *LocationKind `json:"kind" validate:"omitnil,location_kind"`
}

func (p *LocationUpdate) selectRecords(s *Selection) {
	s.LocationIDs = append(s.LocationIDs, p.ID)
	if p.Kind != nil {
		s.NetLocationIDs = append(s.NetLocationIDs, p.ID)
	}
}

func (p *LocationUpdate) apply(c ruleContext) (Records, error) {
	location, err := c.farm.requireLocation(p.ID, "id")
	if err != nil {
		return Records{}, err
	}
	kind := getOrDefault(p.Kind, location.Kind)
	if kind != location.Kind && c.farm.hasNets(location.ID) {
		return Records{}, FieldErrorf(CodeLocationHasNets, "kind", "location id=%s has nets", location.ID)
	}
	location.Name = TrimText(getOrDefault(p.Name, location.Name))
	location.Kind = kind
	return Records{Locations: []Location{location}}, nil
}

type LocationDelete struct {
	ID string `json:"id" validate:"required,uuid4"`
}

func (p *LocationDelete) selectRecords(s *Selection) {
	s.LocationIDs = append(s.LocationIDs, p.ID)
	s.NetLocationIDs = append(s.NetLocationIDs, p.ID)
}

func (p *LocationDelete) apply(c ruleContext) (Records, error) {
	location, err := c.farm.requireLocation(p.ID, "id")
	if err != nil {
		return Records{}, err
	}
	if c.farm.hasNets(location.ID) {
		return Records{}, Errorf(CodeLocationHasNets, "location id=%s has nets", location.ID)
	}
	location.Deleted = true
	return Records{Locations: []Location{location}}, nil
}

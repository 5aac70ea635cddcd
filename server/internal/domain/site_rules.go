package domain

type SiteCreate struct {
	ID            string           `json:"id" validate:"required,uuid4"`
	Name          string           `json:"name" validate:"required,name"`
	LicenceNumber Nullable[string] `json:"licenceNumber" validate:"omitnil,text"`
}

func (p *SiteCreate) selectRecords(s *Selection) {
	s.SiteIDs = append(s.SiteIDs, p.ID)
}

func (p *SiteCreate) apply(c ruleContext) (Records, error) {
	if err := checkUnusedID(c.farm.sites, p.ID); err != nil {
		return Records{}, err
	}
	site := Site{
		ID:            p.ID,
		OrgID:         c.sender.OrgID,
		Name:          TrimText(p.Name),
		LicenceNumber: trimOptionalText(p.LicenceNumber.Value),
	}
	return Records{Sites: []Site{site}}, nil
}

type SiteUpdate struct {
	ID            string           `json:"id" validate:"required,uuid4"`
	Name          *string          `json:"name" validate:"omitnil,name"`
	LicenceNumber Nullable[string] `json:"licenceNumber" validate:"omitnil,text"`
}

func (p *SiteUpdate) selectRecords(s *Selection) {
	s.SiteIDs = append(s.SiteIDs, p.ID)
}

func (p *SiteUpdate) apply(c ruleContext) (Records, error) {
	site, err := c.farm.requireSite(p.ID, "id")
	if err != nil {
		return Records{}, err
	}
	site.Name = TrimText(getOrDefault(p.Name, site.Name))
	site.LicenceNumber = trimOptionalText(p.LicenceNumber.merge(site.LicenceNumber))
	return Records{Sites: []Site{site}}, nil
}

// SiteDelete also deletes the site's locations.
type SiteDelete struct {
	ID string `json:"id" validate:"required,uuid4"`
}

func (p *SiteDelete) selectRecords(s *Selection) {
	s.SiteIDs = append(s.SiteIDs, p.ID)
	s.NetSiteIDs = append(s.NetSiteIDs, p.ID)
	s.HasAllLocations = true
}

func (p *SiteDelete) apply(c ruleContext) (Records, error) {
	site, err := c.farm.requireSite(p.ID, "id")
	if err != nil {
		return Records{}, err
	}
	locations := filterRows(c.farm.locations, func(location Location) bool {
		return location.SiteID == site.ID && !location.Deleted
	})
	for index, location := range locations {
		if c.farm.hasNets(location.ID) {
			return Records{}, Errorf(CodeSiteHasNets, "site id=%s has nets", site.ID)
		}
		locations[index].Deleted = true
	}
	site.Deleted = true
	return Records{Sites: []Site{site}, Locations: locations}, nil
}

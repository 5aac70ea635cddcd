package domain

type MemberUpdate struct {
	ID     string  `json:"id" validate:"required,uuid4"`
	Name   *string `json:"name" validate:"omitnil,name"`
	Role   *Role   `json:"role" validate:"omitnil,role"`
	Active *bool   `json:"active"`
}

func (p *MemberUpdate) selectRecords(s *Selection) {
	s.HasAllMembers = true
}

func (p *MemberUpdate) apply(c ruleContext) (Records, error) {
	member, exists := c.farm.members[p.ID]
	if !exists {
		return Records{}, FieldErrorf(CodeMemberNotFound, "id", "member id=%s does not exist", p.ID)
	}
	isLastManager := member.IsActiveManager() && len(filterRows(c.farm.members, Member.IsActiveManager)) == 1
	member.Name = TrimText(getOrDefault(p.Name, member.Name))
	member.Role = getOrDefault(p.Role, member.Role)
	member.Active = getOrDefault(p.Active, member.Active)
	if isLastManager && !member.IsActiveManager() {
		return Records{}, Errorf(CodeLastManager, "member id=%s is the last active manager", member.ID)
	}
	return Records{Members: []Member{member}}, nil
}

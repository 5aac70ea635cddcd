package domain

// CheckActive returns CodeMemberDeactivated for a deactivated member.
func (m Member) CheckActive() error {
	if !m.Active {
		return Errorf(CodeMemberDeactivated, "member id=%s is deactivated", m.ID)
	}
	return nil
}

// CheckCanJoin returns an error unless the account may create or join an organisation.
func (m Member) CheckCanJoin() error {
	if err := m.CheckActive(); err != nil {
		return err
	}
	if m.OrgID != "" {
		return Errorf(CodeAlreadyInOrganisation, "member id=%s already belongs to an organisation", m.ID)
	}
	return nil
}

// CheckHasOrganisation returns CodeOrganisationRequired for an account that has joined none.
func (m Member) CheckHasOrganisation() error {
	if m.OrgID == "" {
		return Errorf(CodeOrganisationRequired, "member id=%s belongs to no organisation", m.ID)
	}
	return nil
}

func (m Member) IsActiveManager() bool {
	return m.Active && m.Role == RoleManager
}

func isPermitted(c ruleContext, payload Payload) bool {
	isManager := c.sender.Role == RoleManager
	switch p := payload.(type) {
	case *EventCreate:
		return canCreateEvent(c.sender.Role, p)
	case *ShiftClockIn:
		return true
	case *ShiftClockOut:
		// A manager closes another member's shift with shift.correct, which records a reason.
		shift, exists := c.farm.shifts[p.ID]
		return !exists || shift.MemberID == c.sender.ID
	case *TaskUpdate:
		isOwnTask := c.farm.tasks[p.ID].AssigneeID == c.sender.ID
		isStartOnly := hasValue(p.Status, TaskInProgress) && p.AssigneeID == nil && p.DueDate == nil
		return isManager || (isOwnTask && isStartOnly)
	case *MemberUpdate:
		return isManager || (p.ID == c.sender.ID && p.Role == nil && p.Active == nil)
	default:
		return isManager
	}
}

func canCreateEvent(role Role, payload *EventCreate) bool {
	if payload.StatusAction != nil {
		return role.canActAs(transitions[*payload.StatusAction].role)
	}
	return payload.Type == EventScan || role.canLogEvent(payload.Type)
}

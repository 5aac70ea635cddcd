package domain

import (
	"cmp"
	"slices"
)

func (t Task) isOpen() bool {
	return t.Status == TaskOpen || t.Status == TaskInProgress
}

func checkAssignee(farm *Farm, assigneeID string, taskType EventType) error {
	assignee, exists := farm.members[assigneeID]
	if !exists || !assignee.Active || !assignee.Role.canLogEvent(taskType) {
		return FieldErrorf(CodeInvalidAssignee, "assigneeId",
			"assigneeId=%s is not an active member who may log type=%s", assigneeID, taskType)
	}
	return nil
}

type TaskCreate struct {
	ID         string           `json:"id" validate:"required,uuid4"`
	NetID      string           `json:"netId" validate:"required,uuid4"`
	Type       EventType        `json:"type" validate:"required,oneof=wash inspection"`
	AssigneeID string           `json:"assigneeId" validate:"required,uuid4"`
	DueDate    string           `json:"dueDate" validate:"required,calendar_date"`
	Note       Nullable[string] `json:"note" validate:"omitnil,note"`
}

func (p *TaskCreate) selectRecords(s *Selection) {
	s.TaskIDs = append(s.TaskIDs, p.ID)
	s.NetIDs = append(s.NetIDs, p.NetID)
	s.MemberIDs = append(s.MemberIDs, p.AssigneeID)
}

func (p *TaskCreate) apply(c ruleContext) (Records, error) {
	if err := checkUnusedID(c.farm.tasks, p.ID); err != nil {
		return Records{}, err
	}
	net, err := c.farm.requireUnarchivedNet(p.NetID, "netId")
	if err != nil {
		return Records{}, err
	}
	if err := checkAssignee(c.farm, p.AssigneeID, p.Type); err != nil {
		return Records{}, err
	}
	task := Task{
		ID:         p.ID,
		OrgID:      net.OrgID,
		NetID:      net.ID,
		Type:       p.Type,
		AssigneeID: p.AssigneeID,
		CreatedBy:  c.sender.ID,
		CreatedAt:  c.createdAt,
		DueDate:    p.DueDate,
		Status:     TaskOpen,
		Note:       trimOptionalText(p.Note.Value),
	}
	return Records{Tasks: []Task{task}}, nil
}

// TaskUpdate cannot set the status to done: only an event completes a task.
type TaskUpdate struct {
	ID         string      `json:"id" validate:"required,uuid4"`
	Status     *TaskStatus `json:"status" validate:"omitnil,oneof=open in_progress cancelled"`
	AssigneeID *string     `json:"assigneeId" validate:"omitnil,uuid4"`
	DueDate    *string     `json:"dueDate" validate:"omitnil,calendar_date"`
}

func (p *TaskUpdate) selectRecords(s *Selection) {
	s.TaskIDs = append(s.TaskIDs, p.ID)
	s.MemberIDs = appendOptional(s.MemberIDs, p.AssigneeID)
}

func (p *TaskUpdate) apply(c ruleContext) (Records, error) {
	task, exists := c.farm.tasks[p.ID]
	if !exists {
		return Records{}, FieldErrorf(CodeTaskNotFound, "id", "task id=%s does not exist", p.ID)
	}
	if !task.isOpen() {
		return Records{}, Errorf(CodeTaskClosed, "task id=%s has status=%s", task.ID, task.Status)
	}
	if p.AssigneeID != nil {
		if err := checkAssignee(c.farm, *p.AssigneeID, task.Type); err != nil {
			return Records{}, err
		}
		task.AssigneeID = *p.AssigneeID
	}
	task.Status = getOrDefault(p.Status, task.Status)
	task.DueDate = getOrDefault(p.DueDate, task.DueDate)
	return Records{Tasks: []Task{task}}, nil
}

// completeMatchingTask returns the author's oldest matching task, marked done. It returns no task
// when there is none, or when event is dated before the day on which that task was created.
func completeMatchingTask(farm *Farm, event Event) ([]Task, error) {
	tasks := filterRows(farm.tasks, func(task Task) bool {
		return task.isOpen() && task.NetID == event.NetID && task.Type == event.Type &&
			task.AssigneeID == event.ByMemberID
	})
	if len(tasks) == 0 {
		return nil, nil
	}
	oldest := slices.MinFunc(tasks, func(left, right Task) int {
		return cmp.Or(left.CreatedAt.Compare(right.CreatedAt), cmp.Compare(left.ID, right.ID))
	})
	timeZone, err := farm.organisation.LoadTimeZone()
	if err != nil {
		return nil, err
	}
	if getDayNumber(event.At, timeZone) < getDayNumber(oldest.CreatedAt, timeZone) {
		return nil, nil
	}
	oldest.Status = TaskDone
	oldest.DoneEventID = new(event.ID)
	return []Task{oldest}, nil
}

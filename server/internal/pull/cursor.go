package pull

import (
	"fmt"
	"regexp"
	"strconv"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
)

// visibility is the set of rows that a member receives.
type visibility string

const (
	managerVisibility visibility = "manager"
	crewVisibility    visibility = "crew"
)

func getVisibility(member domain.Member) visibility {
	if member.Role == domain.RoleManager {
		return managerVisibility
	}
	return crewVisibility
}

// cursor needs no signature: a forged one only changes which of the member's own rows are sent.
type cursor struct {
	// revision is the last one that the client has received.
	revision   int64
	visibility visibility
	// commit was the organisation's newest when the page was read.
	commit postgres.Commit
}

var cursorPattern = regexp.MustCompile(`^([0-9]+)\.(manager|crew)\.([0-9]+)\.([0-9a-f-]{36})$`)

func (c cursor) String() string {
	return fmt.Sprintf("%d.%s.%d.%s", c.revision, c.visibility, c.commit.Revision, c.commit.ID)
}

func parseCursor(text string) (cursor, error) {
	invalidCursorError := domain.Errorf(domain.CodeInvalidCursor, "since is not a cursor that this API issued")
	match := cursorPattern.FindStringSubmatch(text)
	if match == nil {
		return cursor{}, invalidCursorError
	}
	revision, err := strconv.ParseInt(match[1], 10, 64)
	if err != nil {
		return cursor{}, invalidCursorError
	}
	commitRevision, err := strconv.ParseInt(match[3], 10, 64)
	if err != nil || revision > commitRevision {
		return cursor{}, invalidCursorError
	}
	commit := postgres.Commit{Revision: commitRevision, ID: match[4]}
	return cursor{revision: revision, visibility: visibility(match[2]), commit: commit}, nil
}

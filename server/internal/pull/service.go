// Package pull reads the pages of changed records that keep the app's cache current.
package pull

import (
	"context"
	"time"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
)

// MaxPageSize is the largest number of revisions in one page.
const MaxPageSize = 5000

type Page struct {
	Cursor       string         `json:"cursor"`
	HasMore      bool           `json:"hasMore"`
	IsCacheReset bool           `json:"isCacheReset"`
	ServerTime   time.Time      `json:"serverTime"`
	Records      domain.Records `json:"records"`
}

type Service struct {
	store *postgres.Store
	clock domain.Clock
}

func NewService(store *postgres.Store, clock domain.Clock) *Service {
	return &Service{store: store, clock: clock}
}

// GetPage returns the next pageSize revisions after the cursor since, which is empty for the first page.
func (s *Service) GetPage(ctx context.Context, viewer domain.Member, since string, pageSize int64) (Page, error) {
	var start cursor
	if since != "" {
		var err error
		if start, err = parseCursor(since); err != nil {
			return Page{}, err
		}
	}

	var page Page
	err := s.store.WithSnapshot(ctx, func(ctx context.Context, tx *postgres.Tx) error {
		latest, hasStartCommit, err := tx.GetLatestCommit(ctx, viewer.OrgID, start.commit)
		if err != nil {
			return err
		}
		// After a database restore or a change of visibility, the client holds rows that no update
		// would remove, or lacks rows that no update would send.
		page.IsCacheReset = since != "" && (!hasStartCommit || start.visibility != getVisibility(viewer))
		if page.IsCacheReset {
			start = cursor{}
		}
		end := cursor{revision: min(start.revision+pageSize, latest.Revision), visibility: getVisibility(viewer), commit: latest}
		page.Cursor = end.String()
		page.HasMore = end.revision < latest.Revision
		if end.revision > start.revision {
			tx.QueueChanges(&page.Records, viewer, start.revision, end.revision)
		}
		return nil
	})
	if err != nil {
		return Page{}, err
	}
	page.ServerTime = s.clock.Now()
	page.Records = page.Records.PrepareResponse(viewer.ID)
	return page, nil
}

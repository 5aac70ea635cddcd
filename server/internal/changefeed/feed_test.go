package changefeed

import (
	"testing"

	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
	"netloft/server/internal/postgres"
)

func TestAChangeSignalsOnlyItsOwnOrganisation(t *testing.T) {
	feed := NewFeed(nil, nil)
	own, other := feed.Subscribe(domain.Member{OrgID: "own"}), feed.Subscribe(domain.Member{OrgID: "other"})

	feed.signalSubscribers(postgres.Message{Channel: postgres.ChannelOrganisationChanged, ID: "own"})

	expect.Equal(t, 1, len(own.Changed))
	expect.Equal(t, 0, len(other.Changed))
}

func TestUnsubscribingReleasesEverySignal(t *testing.T) {
	feed := NewFeed(nil, nil)

	feed.Subscribe(domain.Member{ID: "member", OrgID: "own"}).Unsubscribe()

	expect.Equal(t, 0, len(feed.signals))
}

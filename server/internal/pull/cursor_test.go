package pull

import (
	"testing"

	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

// FuzzParseCursor checks that any text is either invalid_cursor or a cursor that is safe to query with.
func FuzzParseCursor(f *testing.F) {
	const commitID = "0b8f3c1e-6f0a-4c52-9d57-3a1f5e7c9b21"
	for _, prefix := range []string{"5.manager.7.", "0.crew.0.", "8.crew.7.", "-1.crew.7.", "1.crew.99999999999999999999.", "\x00", ""} {
		f.Add(prefix + commitID)
	}

	f.Fuzz(func(t *testing.T, text string) {
		parsed, err := parseCursor(text)
		if err != nil {
			expect.ErrorContains(t, err, string(domain.CodeInvalidCursor))
			return
		}
		if parsed.revision < 0 || parsed.revision > parsed.commit.Revision {
			t.Fatalf("revision=%d is outside 0..%d", parsed.revision, parsed.commit.Revision)
		}
		expect.NotContains(t, parsed.commit.ID, "\x00")
		if reparsed, err := parseCursor(parsed.String()); err != nil || reparsed != parsed {
			t.Fatalf("expected cursor=%s after a round trip, actual cursor=%s error=%v", parsed, reparsed, err)
		}
	})
}

package domain

import (
	"testing"
	"time"

	"netloft/server/internal/expect"
)

func createTestedNet(daysSinceTest int) Net {
	return Net{TestIntervalDays: new(365), LastTestAt: new(now.AddDate(0, 0, -daysSinceTest))}
}

func TestCountDueNets(t *testing.T) {
	overdueAndUntreated := createTestedNet(366)
	overdueAndUntreated.TreatmentIntervalDays = new(180)
	cases := map[string]struct {
		net      Net
		expected DueCounts
	}{
		"8 days before the due day": {createTestedNet(357), DueCounts{}},
		"7 days before the due day": {createTestedNet(358), DueCounts{DueSoon: 1}},
		"on the due day":            {createTestedNet(365), DueCounts{DueSoon: 1}},
		"the day after the due day": {createTestedNet(366), DueCounts{Overdue: 1}},
		"never treated":             {Net{TreatmentIntervalDays: new(180)}, DueCounts{DueSoon: 1}},
		"overdue and never treated": {overdueAndUntreated, DueCounts{Overdue: 1}},
		"no work required":          {Net{}, DueCounts{}},
		"archived":                  {Net{TestIntervalDays: new(365), Archived: true}, DueCounts{}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			expect.Equal(t, testCase.expected, CountDueNets([]Net{testCase.net}, now, time.UTC))
		})
	}
}

func TestANetBecomesOverdueAtLocalMidnight(t *testing.T) {
	localMidnight := now.Add(11 * time.Hour)

	actual := CountDueNets([]Net{createTestedNet(365)}, localMidnight, time.FixedZone("UTC+1", 3600))

	expect.Equal(t, DueCounts{Overdue: 1}, actual)
}

func TestFormatSummary(t *testing.T) {
	for counts, expected := range map[DueCounts]string{
		{}:                       "",
		{Overdue: 1}:             "1 net is overdue.",
		{DueSoon: 3}:             "3 nets are due soon.",
		{Overdue: 2, DueSoon: 1}: "2 nets are overdue and 1 is due soon.",
	} {
		expect.Equal(t, expected, counts.FormatSummary())
	}
}

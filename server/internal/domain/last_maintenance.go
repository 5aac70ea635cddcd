package domain

import "cmp"

// isPassingResult is true for a result equal to the minimum.
func (n Net) isPassingResult(resultKg float64) bool {
	return resultKg >= n.MinimumStrengthKg
}

func setLastTest(net Net, test Event) Net {
	net.LastTestAt = new(test.At)
	net.TestResultKg = test.BreakingStrengthKg
	net.TestPassed = test.Passed
	return net
}

// findLastLoggedTest returns the latest test among events, unless the net's initial test is later.
func findLastLoggedTest(net Net, events []Event) (Event, bool) {
	test, hasTest := findLatestEvent(events, func(event Event) bool { return event.Type == EventStrengthTest })
	return test, hasTest && !isEarlier(test.At, net.InitialTestAt)
}

// recomputeLastMaintenance derives the last test and treatment from the net's initial values and its
// effective events.
func recomputeLastMaintenance(net Net, events []Event) Net {
	net.LastTestAt = net.InitialTestAt
	net.TestResultKg = net.InitialTestResultKg
	net.TestPassed = nil
	if net.InitialTestResultKg != nil {
		net.TestPassed = new(net.isPassingResult(*net.InitialTestResultKg))
	}
	if test, hasTest := findLastLoggedTest(net, events); hasTest {
		net = setLastTest(net, test)
	}

	net.LastTreatmentAt = net.InitialTreatmentAt
	treatment, hasTreatment := findLatestEvent(events, func(event Event) bool { return event.Type == EventTreatment })
	if hasTreatment && !isEarlier(treatment.At, net.InitialTreatmentAt) {
		net.LastTreatmentAt = new(treatment.At)
	}
	return net
}

// findLatestEvent returns the match with the latest At. A tie goes to the later arrival.
func findLatestEvent(events []Event, isMatch func(Event) bool) (latest Event, isFound bool) {
	for _, event := range events {
		if isMatch(event) && (!isFound || cmp.Or(event.At.Compare(latest.At), compareArrivals(event, latest)) > 0) {
			latest, isFound = event, true
		}
	}
	return latest, isFound
}

func compareArrivals(left, right Event) int {
	return cmp.Compare(getOrDefault(left.NetVersion, 0), getOrDefault(right.NetVersion, 0))
}

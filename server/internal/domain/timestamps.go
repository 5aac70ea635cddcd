package domain

import (
	"fmt"
	"time"
)

// Clock is the source of the current time.
type Clock func() time.Time

// Now returns the current time as it is stored.
func (c Clock) Now() time.Time {
	return normalizeTime(c())
}

// normalizeTime truncates to milliseconds, the app's resolution, so both sides order times alike.
func normalizeTime(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Millisecond)
}

// clampToNow corrects a time from a phone whose clock runs ahead.
func clampToNow(instant, now time.Time) time.Time {
	if instant.After(now) {
		return now
	}
	return normalizeTime(instant)
}

// isEarlier is false when limit is nil.
func isEarlier(instant time.Time, limit *time.Time) bool {
	return limit != nil && instant.Before(*limit)
}

// getDayNumber returns the days from 1970-01-01 to the calendar day of instant in timeZone.
func getDayNumber(instant time.Time, timeZone *time.Location) int {
	const secondsPerDay = 24 * 60 * 60
	year, month, day := instant.In(timeZone).Date()
	return int(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

// LoadTimeZone returns the zone that defines the organisation's calendar days.
func (o Organisation) LoadTimeZone() (*time.Location, error) {
	timeZone, err := time.LoadLocation(o.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone of organisation id=%s: %w", o.ID, err)
	}
	return timeZone, nil
}

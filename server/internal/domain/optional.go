package domain

import "encoding/json"

// Nullable is a request field that can be absent, null or a value. A field that can be absent but
// not null is a plain pointer.
type Nullable[T any] struct {
	IsSet bool
	Value *T
}

func (n *Nullable[T]) UnmarshalJSON(data []byte) error {
	n.IsSet = true
	return json.Unmarshal(data, &n.Value)
}

// ValidatorValue makes the field's validate tag apply to Value.
func (n Nullable[T]) ValidatorValue() any {
	return n.Value
}

// merge returns the field's value after an update: current when the update leaves the field out.
func (n Nullable[T]) merge(current *T) *T {
	if n.IsSet {
		return n.Value
	}
	return current
}

func getOrDefault[T any](optional *T, defaultValue T) T {
	if optional == nil {
		return defaultValue
	}
	return *optional
}

// hasValue reports whether optional is present and equals value.
func hasValue[T comparable](optional *T, value T) bool {
	return optional != nil && *optional == value
}

package domain

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

// TrimText trims as the app's String.prototype.trim does. strings.TrimSpace differs on two code
// points: it removes U+0085 and keeps U+FEFF.
func TrimText(text string) string {
	return strings.TrimFunc(text, func(r rune) bool {
		return r == '\uFEFF' || (r != '\u0085' && unicode.IsSpace(r))
	})
}

// NormalizeKey returns the form in which net codes and emails are compared. It lower-cases as the
// app's toLowerCase does; strings.ToLower differs on İ and on a final Σ.
func NormalizeKey(text string) string {
	return cases.Lower(language.Und).String(TrimText(text))
}

// trimOptionalText returns nil for absent or blank text.
func trimOptionalText(text *string) *string {
	trimmed := TrimText(getOrDefault(text, ""))
	if trimmed == "" {
		return nil
	}
	return &trimmed
}

// Email is an address in the form that NormalizeKey returns.
type Email string

// UnmarshalText normalizes the address, so that no request handler sees another form.
func (e *Email) UnmarshalText(text []byte) error {
	*e = Email(NormalizeKey(string(text)))
	return nil
}

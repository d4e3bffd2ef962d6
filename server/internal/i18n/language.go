package i18n

import (
	"context"

	"golang.org/x/text/language"

	"vaiven/api"
)

// Language is a language of the catalogue.
type Language = api.Language

// The supported languages.
const (
	English = api.LanguageEn
	Spanish = api.LanguageEs
)

var (
	supportedLanguages = []Language{English, Spanish}
	languageMatcher    = language.NewMatcher([]language.Tag{language.English, language.Spanish})
)

// MatchLanguage returns the best supported language for an Accept-Language header, or English.
func MatchLanguage(acceptLanguage string) Language {
	_, index := language.MatchStrings(languageMatcher, acceptLanguage)
	return supportedLanguages[index]
}

type languageContextKey struct{}

// WithLanguage returns a context that carries the language of the request.
func WithLanguage(ctx context.Context, requestLanguage Language) context.Context {
	return context.WithValue(ctx, languageContextKey{}, requestLanguage)
}

// GetLanguage returns the language set by WithLanguage, or English.
func GetLanguage(ctx context.Context) Language {
	if requestLanguage, isSet := ctx.Value(languageContextKey{}).(Language); isSet {
		return requestLanguage
	}
	return English
}

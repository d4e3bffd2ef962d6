package i18n

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCatalogue_HasBothLanguages(t *testing.T) {
	t.Parallel()
	for key, entry := range messages {
		assert.NotEmpty(t, entry.English, "English text of %q", key)
		assert.NotEmpty(t, entry.Spanish, "Spanish text of %q", key)
	}
}

func TestCatalogue_UsesSamePlaceholdersInBothLanguages(t *testing.T) {
	t.Parallel()
	placeholderPattern := regexp.MustCompile(`\{\w+\}`)
	for key, entry := range messages {
		assert.ElementsMatch(t,
			placeholderPattern.FindAllString(entry.English, -1),
			placeholderPattern.FindAllString(entry.Spanish, -1),
			"placeholders of %q", key)
	}
}

func TestTranslate_KeepsPlaceholderInsideValueAsText(t *testing.T) {
	t.Parallel()
	text := Translate(English, "text_too_long", Params{"field": "{limit}", "limit": "5"})
	assert.Equal(t, "“{limit}” can have at most 5 characters.", text)
}

func TestMatchLanguage_SelectsBestSupportedLanguage(t *testing.T) {
	t.Parallel()
	for header, expectedLanguage := range map[string]Language{
		"":                   English,
		"es-UY":              Spanish,
		"fr-FR, es;q=0.8":    Spanish,
		"en-GB, es;q=0.8":    English,
		"ja":                 English,
		"not a language tag": English,
	} {
		assert.Equal(t, expectedLanguage, MatchLanguage(header), "Accept-Language %q", header)
	}
}

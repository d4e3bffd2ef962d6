// Package i18n is the catalogue of user text in English and Spanish, with one file per domain.
package i18n

import (
	"fmt"
	"strings"
)

// Params holds the values of a message's {placeholders}.
type Params map[string]string

type message struct {
	English string
	Spanish string
}

// catalogue maps a key to its text. The key of an error is its code; the keys of a notification
// are "<kind>.title" and "<kind>.body".
type catalogue map[string]message

var messages = mergeCatalogues(
	requestMessages, accountMessages,
	geoMessages, mediaMessages, restaurantMessages, fleetMessages,
	driverMessages, jobMessages,
	chatMessages, ratingMessages, shareMessages,
)

func mergeCatalogues(catalogues ...catalogue) catalogue {
	merged := catalogue{}
	for _, domainCatalogue := range catalogues {
		for key, entry := range domainCatalogue {
			if _, isDuplicate := merged[key]; isDuplicate {
				panic(fmt.Sprintf("i18n: duplicate message key %q", key))
			}
			merged[key] = entry
		}
	}
	return merged
}

// HasMessage reports whether the catalogue contains key.
func HasMessage(key string) bool {
	_, exists := messages[key]
	return exists
}

// Translate returns the text of key in language, with its placeholders replaced by params.
func Translate(language Language, key string, params Params) string {
	text := messages[key].English
	if language == Spanish {
		text = messages[key].Spanish
	}
	// One pass, so that a placeholder inside a user's value stays text.
	replacements := make([]string, 0, 2*len(params))
	for name, value := range params {
		replacements = append(replacements, "{"+name+"}", value)
	}
	return strings.NewReplacer(replacements...).Replace(text)
}

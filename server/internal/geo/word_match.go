package geo

import (
	"slices"
	"strings"
	"unicode"
)

// Similarities between a typed term and an indexed word; 0 means no match.
const (
	exactSimilarity        = 1.0
	prefixSimilarity       = 0.9
	abbreviationSimilarity = 0.8
	typoSimilarity         = 0.7
	typoPrefixSimilarity   = 0.6
)

const (
	minTypoWordLength     = 4
	minTypoPrefixLength   = 5
	maxAbbreviationLength = 4
)

func calculateSimilarity(term, word []rune) float32 {
	commonLength := countCommonPrefix(term, word)
	switch {
	case commonLength == len(term) && commonLength == len(word):
		return exactSimilarity
	case unicode.IsDigit(term[0]):
		return 0
	case commonLength == len(term):
		return prefixSimilarity
	case commonLength > 0 && isAbbreviation(term, word):
		return abbreviationSimilarity
	case max(len(term), len(word)) < minTypoWordLength:
		return 0
	}

	switch remainingLength := alignAfterTypo(term[commonLength:], word[commonLength:]); {
	case remainingLength == 0:
		return typoSimilarity
	case remainingLength > 0 && len(term) >= minTypoPrefixLength:
		return typoPrefixSimilarity
	default:
		return 0
	}
}

// isAbbreviation recognizes contractions without a dictionary: letters of word in order that
// either end like it (gral, avda, blvd) or omit its vowels (bv).
func isAbbreviation(term, word []rune) bool {
	if len(term) > maxAbbreviationLength {
		return false
	}
	matchedLength := 0
	for _, letter := range word {
		if matchedLength < len(term) && term[matchedLength] == letter {
			matchedLength++
		}
	}
	return matchedLength == len(term) &&
		(term[len(term)-1] == word[len(word)-1] || !strings.ContainsAny(string(term), "aeiou"))
}

// alignAfterTypo takes a term and a word whose first letters differ. If correcting one typo there
// makes term a prefix of word, it returns the number of word's letters beyond term; otherwise -1.
func alignAfterTypo(term, word []rune) int {
	isTransposed := len(term) > 1 && len(word) > 1 && term[0] == word[1] && term[1] == word[0]
	switch {
	case len(word) > 0 && hasPrefix(word[1:], term): // omitted letter
		return len(word) - len(term) - 1
	case len(word) > 0 && hasPrefix(word[1:], term[1:]), isTransposed && hasPrefix(word[2:], term[2:]):
		return len(word) - len(term)
	case hasPrefix(word, term[1:]): // inserted letter
		return len(word) - len(term) + 1
	default:
		return -1
	}
}

func hasPrefix(word, prefix []rune) bool {
	return len(word) >= len(prefix) && slices.Equal(word[:len(prefix)], prefix)
}

func countCommonPrefix(first, second []rune) int {
	length := 0
	for length < min(len(first), len(second)) && first[length] == second[length] {
		length++
	}
	return length
}

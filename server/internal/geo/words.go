package geo

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacer folds the letters that Unicode does not decompose, and joins a possessive "'s".
var letterReplacer = strings.NewReplacer(
	"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ı", "i", "ς", "σ", "'s ", "s ", "’s ", "s ",
)

// unspacedScripts are written without spaces between words, so each character counts as a word.
var unspacedScripts = []*unicode.RangeTable{
	unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Thai, unicode.Lao, unicode.Khmer, unicode.Myanmar,
}

// splitWords returns the words of text in lower case, without accents or punctuation.
// A run of digits, in any script, becomes a word of ASCII digits.
func splitWords(text string) []string {
	var folded strings.Builder
	wasDigit := false
	for _, character := range letterReplacer.Replace(strings.ToLower(norm.NFKD.String(text)) + " ") {
		if unicode.In(character, unicode.Mn, unicode.Cf) {
			continue
		}
		isDigit := unicode.IsDigit(character)
		if isDigit != wasDigit {
			folded.WriteByte(' ')
		}
		wasDigit = isDigit

		switch {
		case isDigit:
			folded.WriteRune(toASCIIDigit(character))
		case unicode.In(character, unspacedScripts...):
			folded.WriteString(" " + string(character) + " ")
		case unicode.IsLetter(character) || unicode.IsMark(character):
			folded.WriteRune(character)
		default:
			folded.WriteByte(' ')
		}
	}
	return strings.Fields(folded.String())
}

// toASCIIDigit relies on Unicode encoding each script's digits as a run from zero to nine.
func toASCIIDigit(digit rune) rune {
	firstDigit := digit
	for unicode.IsDigit(firstDigit - 1) {
		firstDigit--
	}
	return '0' + (digit-firstDigit)%10
}

func normalizeName(name string) string {
	return strings.Join(splitWords(name), " ")
}

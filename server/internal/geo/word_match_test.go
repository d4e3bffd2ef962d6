package geo

import (
	"testing"

	"vaiven/test/property"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestCalculateSimilarity_ToleratesAnySingleTypo(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		word := rapid.StringMatching(`[a-z]{4,12}`).Draw(t, "word")
		index := rapid.IntRange(0, len(word)-2).Draw(t, "index")
		typo := rapid.SampledFrom([]string{
			word[:index] + word[index+1:],
			word[:index] + "x" + word[index:],
			word[:index] + "x" + word[index+1:],
			word[:index] + word[index+1:index+2] + word[index:index+1] + word[index+2:],
			word + "x",
		}).Draw(t, "typo")

		assert.Positive(t, calculateSimilarity([]rune(typo), []rune(word)))
	})
}

func TestCalculateSimilarity_RejectsTwoTypos(t *testing.T) {
	assert.Zero(t, calculateSimilarity([]rune("dorasno"), []rune("durazno")))
}

func TestCalculateSimilarity_MatchesNumbersOnlyExactly(t *testing.T) {
	assert.Zero(t, calculateSimilarity([]rune("183"), []rune("1830")))
	assert.Zero(t, calculateSimilarity([]rune("1831"), []rune("1830")))
}

func TestCalculateSimilarity_RecognizesContractions(t *testing.T) {
	for term, word := range map[string]string{"gral": "general", "dr": "doctor", "bv": "bulevar", "blvd": "boulevard", "rd": "road"} {
		assert.InDelta(t, abbreviationSimilarity, calculateSimilarity([]rune(term), []rune(word)), 0.001, term)
	}
}

package geo

import (
	"math"
	"slices"
)

// Weights of the parts of a score.
const (
	queryCoverageWeight = 10.0
	nameCoverageWeight  = 2.0
	distanceWeight      = 0.4
	alternateNameCost   = 0.3
	exactHouseBonus     = 1.0
	// houseGapWeight scales the logarithm of the difference between the typed and the found number.
	houseGapWeight  = 0.4
	maxHouseGapCost = 2.0
)

const (
	// minQueryCoverage is the share of a query, weighted by IDF, that a result must cover.
	minQueryCoverage = 0.42
	// contextFactor discounts a term that matches the street or neighbourhood instead of the name.
	contextFactor = 0.8
	// trailingTermFactor discounts unmatched terms after a street and number, such as "apto 3".
	trailingTermFactor = 0.1
	maxSuffixLength    = 3
)

var prominenceByKind = map[placeKind]float64{kindLandmark: 2, kindArea: 1.8, kindVenue: 0.5, kindAuxiliary: -0.5}

// calculateStreetProminence ranges from a venue's for an alley to a landmark's for an avenue.
func calculateStreetProminence(partCount int) float64 {
	return min(0.65*math.Log10(float64(partCount)+1), prominenceByKind[kindLandmark])
}

type match struct {
	place *place
	// house is set when the query has a house number and place is a street.
	house *house
	// queryCoverage is the share of the query that the match covers, from 0 to 1.
	queryCoverage float64
	// relevance measures the text match. score adds prominence and distance to it.
	relevance float64
	score     float64
}

func (m match) coversQuery() bool {
	return m.queryCoverage >= abbreviationSimilarity
}

func (m match) getPoint() Point {
	if m.house != nil {
		return m.house.point
	}
	return m.place.point
}

// matchName scores name against terms. It returns false if name covers too little of them.
func (s *searchIndex) matchName(name indexedName, terms []term, origin Point) (match, bool) {
	var buffer [maxTermCount]float64
	similarities := buffer[:len(terms)]
	nameCoverage := s.alignTerms(name, terms, similarities)

	houseIndex := -1
	if len(name.place.houses) > 0 {
		houseIndex = findHouseNumberIndex(terms, similarities)
	}
	queryCoverage := calculateQueryCoverage(name.place, terms, similarities, houseIndex)
	if queryCoverage < minQueryCoverage {
		return match{}, false
	}

	result := match{place: name.place, queryCoverage: queryCoverage}
	result.relevance = queryCoverageWeight*queryCoverage + nameCoverageWeight*nameCoverage
	if name.isAlternate {
		result.relevance -= alternateNameCost
	}
	if houseIndex >= 0 {
		result.resolveHouse(terms[houseIndex:])
	}
	distanceKm := CalculateDistanceM(origin, result.getPoint()) / 1000
	result.score = result.relevance + name.place.prominence - distanceWeight*math.Log1p(distanceKm)
	return result, true
}

// alignTerms pairs the words of name with terms, most similar pairs first, and stores each term's
// similarity. It returns the share of name, weighted by IDF, that was typed.
func (s *searchIndex) alignTerms(name indexedName, terms []term, similarities []float64) float64 {
	unpairedWordIDs := append(make([]int, 0, maxTermCount), name.wordIDs...)
	totalIDF := s.sumIDFs(unpairedWordIDs)
	for {
		var bestSimilarity float32
		var bestTermIndex, bestWordIndex int
		for termIndex := range terms {
			for wordIndex, wordID := range unpairedWordIDs {
				if similarity := terms[termIndex].similarities[wordID]; similarity > bestSimilarity && similarities[termIndex] == 0 {
					bestSimilarity, bestTermIndex, bestWordIndex = similarity, termIndex, wordIndex
				}
			}
		}
		if bestSimilarity == 0 {
			return 1 - s.sumIDFs(unpairedWordIDs)/totalIDF
		}
		similarities[bestTermIndex] = float64(bestSimilarity)
		unpairedWordIDs = slices.Delete(unpairedWordIDs, bestWordIndex, bestWordIndex+1)
	}
}

func (s *searchIndex) sumIDFs(wordIDs []int) (sum float64) {
	for _, wordID := range wordIDs {
		sum += s.words[wordID].idf
	}
	return sum
}

// findHouseNumberIndex returns the index of the first number that is not part of the name, or -1.
func findHouseNumberIndex(terms []term, similarities []float64) int {
	for index := range terms {
		if terms[index].isNumber && similarities[index] == 0 {
			return index
		}
	}
	return -1
}

// calculateQueryCoverage returns the share of terms, weighted by IDF, that candidate covers.
// The house number at houseIndex and its suffix do not count.
func calculateQueryCoverage(candidate *place, terms []term, similarities []float64, houseIndex int) float64 {
	hasHouse := houseIndex >= 0
	isStreetFirst := houseIndex > 0 && slices.Max(similarities[:houseIndex]) > 0

	var matchedWeight, totalWeight float64
	for index, similarity := range similarities {
		weight := terms[index].idf
		if similarity == 0 {
			if index == houseIndex || (hasHouse && index == houseIndex+1 && len(terms[index].text) <= maxSuffixLength) {
				continue
			}
			if isStreetFirst && index > houseIndex {
				weight *= trailingTermFactor
			}
			for _, wordID := range candidate.contextWordIDs {
				similarity = max(similarity, contextFactor*float64(terms[index].similarities[wordID]))
			}
		}
		matchedWeight += weight * similarity
		totalWeight += weight
	}
	return matchedWeight / totalWeight
}

// resolveHouse selects the house for terms, which start with its number.
func (m *match) resolveHouse(terms []term) {
	suffix := ""
	if len(terms) > 1 {
		suffix = terms[1].text
	}
	m.house = findHouse(m.place.houses, terms[0].number, suffix)
	if m.house.number == terms[0].number {
		m.relevance += exactHouseBonus
	}
	gap := math.Abs(float64(m.house.number - terms[0].number))
	m.relevance -= min(houseGapWeight*math.Log1p(gap/10), maxHouseGapCost)
}

package geo

import (
	"cmp"
	"slices"
	"strconv"
	"strings"
)

const (
	maxResultCount = 8
	maxTermCount   = 16
	// maxRelevanceGap hides partial and misspelled matches when much better ones exist.
	maxRelevanceGap = 4.5
	// duplicateRadiusM is the distance within which equal names describe one place.
	duplicateRadiusM = 400
)

// term is one word of a query.
type term struct {
	text     string
	number   int
	isNumber bool
	// similarities is indexed by word id.
	similarities []float32
	rarity       float64
}

func (s *searchIndex) searchAddresses(query string, origin Point) []Address {
	terms, isCandidate := s.parseQuery(query)
	var matches []match
	bestRelevance := 0.0
	for nameID, name := range s.names {
		if !isCandidate[nameID] {
			continue
		}
		if candidate, isMatch := s.matchName(name, terms, origin); isMatch {
			matches = append(matches, candidate)
			bestRelevance = max(bestRelevance, candidate.relevance)
		}
	}
	matches = slices.DeleteFunc(matches, func(candidate match) bool { return candidate.relevance < bestRelevance-maxRelevanceGap })
	slices.SortFunc(matches, func(first, second match) int { return cmp.Compare(second.score, first.score) })

	var addresses []Address
	for _, result := range selectDistinctMatches(matches) {
		addresses = append(addresses, s.describeMatch(result))
	}
	return addresses
}

// parseQuery also returns, by name id, whether any term matches a word of the name.
func (s *searchIndex) parseQuery(query string) (terms []term, isCandidate []bool) {
	texts := splitWords(query)
	isCandidate = make([]bool, len(s.names))
	for _, text := range texts[:min(len(texts), maxTermCount)] {
		letters := []rune(text)
		similarities := make([]float32, len(s.words))
		nameCount := 0
		for wordID, word := range s.words {
			similarities[wordID] = calculateSimilarity(letters, word.letters)
			if similarities[wordID] == 0 {
				continue
			}
			nameCount += len(word.nameIDs)
			for _, nameID := range word.nameIDs {
				isCandidate[nameID] = true
			}
		}
		number, err := strconv.Atoi(text)
		terms = append(terms, term{
			text: text, number: number, isNumber: err == nil, similarities: similarities, rarity: s.calculateRarity(nameCount),
		})
	}
	return terms, isCandidate
}

// selectDistinctMatches returns the first matches, without repetitions of one place such as a
// landmark's outline, entrance and bus stop.
func selectDistinctMatches(matches []match) []match {
	var selected []match
	for _, candidate := range matches {
		if len(selected) == maxResultCount {
			break
		}
		if !slices.ContainsFunc(selected, candidate.isDuplicateOf) {
			selected = append(selected, candidate)
		}
	}
	return selected
}

func (m match) isDuplicateOf(other match) bool {
	areBranches := m.place.kind == kindVenue && other.place.kind == kindVenue && m.place.streetAddress != other.place.streetAddress
	return !areBranches &&
		CalculateDistanceM(m.getPoint(), other.getPoint()) <= duplicateRadiusM &&
		normalizeName(m.place.name) == normalizeName(other.place.name)
}

func (s *searchIndex) describeMatch(result match) Address {
	address := Address{Text: result.place.name, Point: result.getPoint()}
	if result.house != nil {
		address.Text += " " + result.house.label
	}
	details := []string{result.place.streetAddress, s.findAreaName(address.Point)}
	details = slices.DeleteFunc(details, func(detail string) bool { return detail == "" || detail == address.Text })
	address.Detail = strings.Join(details, ", ")
	return address
}

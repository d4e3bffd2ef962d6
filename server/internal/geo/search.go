package geo

import (
	"cmp"
	"regexp"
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

// spellingVariants are the common spellings that differ by more than one typo.
var spellingVariants = map[string]string{"avenue": "avenida", "blvd": "bulevar", "boulevard": "bulevar"}

// groupedNumberPattern matches a house number with a thousands separator, such as 1.825.
var groupedNumberPattern = regexp.MustCompile(`\b(\d)\.(\d{3})\b`)

// term is one word of a query.
type term struct {
	text     string
	number   int
	isNumber bool
	// similarities is indexed by word id.
	similarities []float32
	idf          float64
}

func (s *searchIndex) searchAddresses(query string, origin Point) []Address {
	query = groupedNumberPattern.ReplaceAllString(query, "$1$2")
	matches := s.findPlacesAndCorners(query, origin)
	// In a pasted address, the postal code and the city can outweigh the name that precedes them.
	if firstPartEnd := strings.IndexAny(query, ",\n"); len(matches) == 0 && firstPartEnd > 0 {
		matches = s.findPlacesAndCorners(query[:firstPartEnd], origin)
	}

	var addresses []Address
	for _, result := range selectDistinctMatches(matches) {
		addresses = append(addresses, s.describeMatch(result))
	}
	return addresses
}

func (s *searchIndex) findPlacesAndCorners(query string, origin Point) []match {
	matches := s.findMatches(query, origin)
	if len(matches) == 0 {
		matches = s.findMatches(s.correctSpacing(query), origin)
	}
	if !slices.ContainsFunc(matches, match.coversQuery) {
		matches = append(s.findCorners(query, origin), matches...)
	}
	return matches
}

// correctSpacing divides the letters of a query such as "mc donalds" or "teatrosolis" into one or
// two indexed words. It returns "" if there is no such division.
func (s *searchIndex) correctSpacing(query string) string {
	letters := strings.Join(splitWords(query), "")
	for offset := range letters {
		_, isFirstIndexed := s.wordIDs[letters[:offset]]
		if _, isSecondIndexed := s.wordIDs[letters[offset:]]; isSecondIndexed && (isFirstIndexed || offset == 0) {
			return letters[:offset] + " " + letters[offset:]
		}
	}
	return ""
}

// findMatches returns the matches of query, best first.
func (s *searchIndex) findMatches(query string, origin Point) []match {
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
	return matches
}

// parseQuery also returns, by name id, whether any term matches a word of the name.
func (s *searchIndex) parseQuery(query string) (terms []term, isCandidate []bool) {
	texts := splitWords(query)
	isCandidate = make([]bool, len(s.names))
	for _, text := range texts[:min(len(texts), maxTermCount)] {
		letters := []rune(text)
		variantID, hasVariant := s.wordIDs[spellingVariants[text]]
		similarities := make([]float32, len(s.words))
		nameCount := 0
		for wordID, word := range s.words {
			similarities[wordID] = calculateSimilarity(letters, word.letters)
			if hasVariant && wordID == variantID {
				similarities[wordID] = exactSimilarity
			}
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
			text: text, number: number, isNumber: err == nil, similarities: similarities, idf: s.calculateIDF(nameCount),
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

package geo

import (
	"math"

	"vaiven/internal/db"
)

// areaRadiusM is the largest distance from an area's centre at which it names a neighbourhood.
const areaRadiusM = 2000

// place is anything that can be found by name.
type place struct {
	kind          placeKind
	name          string
	streetAddress string
	point         Point
	prominence    float64
	// houses is sorted by compareHouses. Only streets have houses.
	houses []house
	// contextWordIDs are the words of the place's street address and neighbourhood.
	contextWordIDs []int
}

// indexedName is the name, or one alternate name, of a place.
type indexedName struct {
	place       *place
	wordIDs     []int
	isAlternate bool
}

type indexedWord struct {
	letters []rune
	// nameIDs are the names that contain the word.
	nameIDs []int
	// idf is the inverse document frequency, which is higher for a rarer word.
	idf float64
}

// searchIndex is an inverted index of names. House numbers are resolved after their street has
// matched, so its size depends on the number of names only. It is immutable once built.
type searchIndex struct {
	names   []indexedName
	words   []indexedWord
	wordIDs map[string]int
	areas   proximityIndex
}

func buildSearchIndex(addresses []db.Address) *searchIndex {
	var areas []labeledPoint
	streetAlternateNames := map[string][]string{}
	for _, address := range addresses {
		if kind := placeKind(address.Kind); kind == kindArea {
			areas = append(areas, labeledPoint{label: address.Name, point: Point{Lat: address.Lat, Lng: address.Lng}})
		} else if kind == kindStreet && len(address.AlternateNames) > len(streetAlternateNames[address.Name]) {
			streetAlternateNames[address.Name] = address.AlternateNames
		}
	}

	index := &searchIndex{wordIDs: map[string]int{}, areas: newProximityIndex(areas)}
	for _, street := range buildStreets(addresses) {
		index.addPlace(street, streetAlternateNames[street.name])
	}
	for _, address := range addresses {
		if kind := placeKind(address.Kind); kind != kindHouse && kind != kindStreet {
			index.addPlace(&place{
				kind:          kind,
				name:          address.Name,
				streetAddress: formatStreetAddress(address),
				point:         Point{Lat: address.Lat, Lng: address.Lng},
				prominence:    prominenceByKind[kind],
			}, address.AlternateNames)
		}
	}
	// Each search reads every word. Storing their letters side by side avoids a cache miss per word.
	var letters []rune
	for wordID, word := range index.words {
		letters = append(letters, word.letters...)
		index.words[wordID].letters = letters[len(letters)-len(word.letters):]
		index.words[wordID].idf = index.calculateIDF(len(word.nameIDs))
	}
	return index
}

func (s *searchIndex) addPlace(newPlace *place, alternateNames []string) {
	newPlace.contextWordIDs = s.addWords(newPlace.streetAddress + " " + s.findAreaName(newPlace.point))
	for nameIndex, name := range append([]string{newPlace.name}, alternateNames...) {
		wordIDs := s.addWords(name)
		for _, wordID := range wordIDs {
			s.words[wordID].nameIDs = append(s.words[wordID].nameIDs, len(s.names))
		}
		s.names = append(s.names, indexedName{place: newPlace, wordIDs: wordIDs, isAlternate: nameIndex > 0})
	}
}

// addWords returns the ids of text's words, adding those that are new.
func (s *searchIndex) addWords(text string) []int {
	var wordIDs []int
	for _, word := range splitWords(text) {
		if _, exists := s.wordIDs[word]; !exists {
			s.wordIDs[word] = len(s.words)
			s.words = append(s.words, indexedWord{letters: []rune(word)})
		}
		wordIDs = append(wordIDs, s.wordIDs[word])
	}
	return wordIDs
}

// calculateIDF returns the inverse document frequency of a word that occurs in nameCount names.
func (s *searchIndex) calculateIDF(nameCount int) float64 {
	return math.Log1p(float64(len(s.names)) / float64(max(nameCount, 1)))
}

// findAreaName returns the neighbourhood of point, or "" if none is near.
func (s *searchIndex) findAreaName(point Point) string {
	area, _ := s.areas.findNearest(point, areaRadiusM)
	return area.label
}

// calculateCenter returns the median position of the names, which are densest downtown.
func (s *searchIndex) calculateCenter() Point {
	points := make([]Point, len(s.names))
	for nameID, name := range s.names {
		points[nameID] = name.place.point
	}
	return calculateMedianPoint(points)
}

package geo

import (
	"cmp"
	"slices"
	"strconv"
	"strings"
)

// house is one number on a street.
type house struct {
	// label is the number as written, such as "12 BIS".
	label  string
	number int
	// suffix is the normalized text after the number, such as "bis".
	suffix string
	point  Point
}

// splitHouseNumbers splits an addr:housenumber value such as "3458,3460 BIS".
func splitHouseNumbers(houseNumbers string) []string {
	labels := strings.FieldsFunc(houseNumbers, func(character rune) bool { return character == ',' || character == ';' })
	for index, label := range labels {
		labels[index] = strings.TrimSpace(label)
	}
	return labels
}

// parseHouses returns the entries of houseNumbers that contain a number.
func parseHouses(houseNumbers string, point Point) []house {
	var houses []house
	for _, label := range splitHouseNumbers(houseNumbers) {
		if number, err := strconv.Atoi(label); err == nil {
			houses = append(houses, house{label: label, number: number, point: point})
			continue
		}
		words := splitWords(label)
		for index, word := range words {
			if number, err := strconv.Atoi(word); err == nil {
				suffix := strings.Join(words[index+1:], " ")
				houses = append(houses, house{label: label, number: number, suffix: suffix, point: point})
				break
			}
		}
	}
	return houses
}

func compareHouses(first, second house) int {
	return cmp.Or(cmp.Compare(first.number, second.number), cmp.Compare(first.suffix, second.suffix))
}

// findHouse returns the house with number and suffix, or else the first one with the nearest
// number. houses must be sorted by compareHouses and not empty.
func findHouse(houses []house, number int, suffix string) *house {
	if index, isFound := slices.BinarySearchFunc(houses, house{number: number, suffix: suffix}, compareHouses); isFound {
		return &houses[index]
	}
	index, _ := slices.BinarySearchFunc(houses, house{number: number}, compareHouses)
	if index == len(houses) || (index > 0 && number-houses[index-1].number < houses[index].number-number) {
		index, _ = slices.BinarySearchFunc(houses, house{number: houses[index-1].number}, compareHouses)
	}
	return &houses[index]
}

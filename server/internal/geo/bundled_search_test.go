package geo

import (
	"sync"
	"testing"

	"vaiven/test/property"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

var loadBundledDataset = sync.OnceValues(func() (*dataset, error) {
	addresses, err := readAllAddresses(bundledAddresses)
	return buildDataset(1, addresses), err
})

func searchMontevideo(t require.TestingT, query string) []Address {
	montevideo, err := loadBundledDataset()
	require.NoError(t, err)
	return montevideo.search.searchAddresses(query, montevideo.center)
}

func TestBundledSearch_ReturnsExpectedAddressFirst(t *testing.T) {
	testCases := map[string]struct{ query, expectedText string }{
		"landmark":               {"teatro solis", "Teatro Solís"},
		"number in street name":  {"18 de julio 1204", "Avenida 18 de Julio 1204"},
		"shortened street type":  {"av italia 2507", "Avenida Italia 2507"},
		"number first":           {"1204 18 de julio", "Avenida 18 de Julio 1204"},
		"case, spaces and city":  {" TEATRO  SOLÍS, Montevideo", "Teatro Solís"},
		"partial words":          {"pal legis", "Palacio Legislativo"},
		"omitted words":          {"rivera 3245", "Avenida General Rivera 3245"},
		"extra street type":      {"calle durazno 1348", "Durazno 1348"},
		"typo":                   {"itlaia 2507", "Avenida Italia 2507"},
		"omitted space":          {"teatrosolis", "Teatro Solís"},
		"inserted space":         {"mc donalds", "McDonald's"},
		"contraction":            {"bvar. artigas 1825", "Bulevar General Artigas 1825"},
		"spelling variant":       {"boulevard artigas 1825", "Bulevar General Artigas 1825"},
		"house number suffix":    {"clemente estable 3458 bis", "Profesor Clemente Estable 3458 BIS"},
		"apartment and corner":   {"Durazno 1348 apto 302 esq. Ejido", "Durazno 1348"},
		"alternate name":         {"hospital filtro", "Centro de Salud “Doctor Enrique Claveaux”"},
		"corner":                 {"18 de julio y ejido", "Avenida 18 de Julio & Ejido"},
		"corner without space":   {"18 de julio esq.Ejido", "Avenida 18 de Julio & Ejido"},
		"thousands separator":    {"Bv. Artigas 1.825", "Bulevar General Artigas 1825"},
		"name and full address":  {"Teatro Solís, Buenos Aires s/n, 11000 Montevideo", "Teatro Solís"},
		"name above address":     {"Teatro Solís\nBuenos Aires s/n, 11000 Montevideo", "Teatro Solís"},
		"no-break spaces":        {"18 de julio\u00a0y\u00a0ejido", "Avenida 18 de Julio & Ejido"},
		"connector in real name": {"herrera y reissig 565", "Julio Herrera y Reissig 565"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			results := searchMontevideo(t, testCase.query)

			require.NotEmpty(t, results)
			assert.Equal(t, testCase.expectedText, results[0].Text)
		})
	}
}

func TestBundledSearch_LocatesTheatreInsteadOfItsBicycleStand(t *testing.T) {
	theatre := Point{Lat: -34.90785, Lng: -56.20102}

	assert.Less(t, CalculateDistanceM(theatre, searchMontevideo(t, "teatro solis")[0].Point), 20.0)
}

func TestBundledSearch_ReturnsNothingForUnknownPlace(t *testing.T) {
	for _, query := range []string{"", "%", "zzzqqq", "avenida xyzzy", "99999999999999999999"} {
		assert.Empty(t, searchMontevideo(t, query), query)
	}
}

func TestBundledSearch_LimitsResultsOfAnyText(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		assert.LessOrEqual(t, len(searchMontevideo(t, rapid.StringN(0, 200, -1).Draw(t, "query"))), maxResultCount)
	})
}

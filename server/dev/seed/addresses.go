package seed

import (
	"vaiven/api"
	"vaiven/internal/geo"
)

// Center is the position near Plaza Independencia at which the dev entries start.
var Center = geo.Point{Lat: -34.9075, Lng: -56.1990}

// Address is a place in Montevideo. The coordinates are © OpenStreetMap contributors, ODbL 1.0.
type Address struct {
	Text     string
	Lat, Lng float64
}

var (
	homeAddress = Address{"Canelones 1417", -34.90818, -56.18486}
	workAddress = Address{"Rincón 487", -34.90666, -56.20557}
)

var tripAddresses = []Address{
	homeAddress,
	workAddress,
	{"Teatro Solís", -34.90746, -56.20093},
	{"Punta Carretas Shopping", -34.92302, -56.15895},
	{"Mercado del Puerto", -34.90528, -56.21168},
	{"Estadio Centenario", -34.89332, -56.15247},
	{"Palacio Legislativo", -34.89077, -56.18758},
	{"Montevideo Shopping", -34.90195, -56.13659},
	{"Terminal Tres Cruces", -34.89292, -56.16576},
	{"Palacio Salvo", -34.90653, -56.19818},
	{"José Ellauri 721", -34.91753, -56.15529},
	{"Avenida Italia 2507", -34.89317, -56.16142},
	{"Avenida Brasil 2804", -34.90932, -56.15348},
	{"Avenida 18 de Julio 1790", -34.90268, -56.17771},
	{"Avenida Agraciada 3100", -34.87418, -56.20057},
}

// GetPoint returns the address's position.
func (a Address) GetPoint() geo.Point {
	return geo.Point{Lat: a.Lat, Lng: a.Lng}
}

func (a Address) withLabel(label string) api.SavedAddressInput {
	return api.SavedAddressInput{Label: label, Text: a.Text, Lat: a.Lat, Lng: a.Lng}
}

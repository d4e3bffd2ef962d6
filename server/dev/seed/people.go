package seed

import (
	"slices"

	"vaiven/api"
)

// Person is an invented user. Every phone is in the fictional range +1 202 555 01xx.
type Person struct {
	Name  string `json:"name"`
	Phone string `json:"phone"`
}

// TestLogin is an account that the app's dev entries offer on the sign-in screen.
type TestLogin struct {
	Person
	Role api.Role `json:"role"`
}

var (
	testCustomer        = Person{"Lucía Pérez", "+12025550101"}
	testDriver          = Person{"Martín Rodríguez", "+12025550102"}
	testPartner         = Person{"Nico Pereira", "+12025550103"}
	testRestaurantOwner = Person{"Rosa Bianchi", "+12025550104"}
	testFleetOwner      = Person{"Valentina Gómez", "+12025550105"}
)

const testCustomerEmail = "lucia@example.com"

// TestLogins has one account for each role.
var TestLogins = []TestLogin{
	{testCustomer, api.RoleCustomer},
	{testDriver, api.RoleDriver},
	{testPartner, api.RolePartner},
	{testRestaurantOwner, api.RoleRestaurant},
	{testFleetOwner, api.RoleFleet},
}

// Customers request the simulation's jobs.
var Customers = []Person{
	{"Diego Fernández", "+12025550130"},
	{"Sofía Méndez", "+12025550131"},
	{"Julieta Ramos", "+12025550132"},
	{"Andrés Cabrera", "+12025550133"},
	{"Paula Giménez", "+12025550134"},
	{"Tomás Vidal", "+12025550135"},
	{"Carolina Bentos", "+12025550136"},
	{"Ignacio Paz", "+12025550137"},
}

// InvitableDrivers accept an invite from any fleet, and work once they have a vehicle.
var InvitableDrivers = []Person{
	{"Emilia Castro", "+12025550140"},
	{"Gonzalo Ríos", "+12025550141"},
	{"Renata Olivera", "+12025550142"},
}

// Recipient receives the seeded and simulated parcels, and has no account.
var Recipient = Person{"Ana Silva", "+12025550150"}

// HasIdentifier reports whether a phone or an e-mail address belongs to a seeded account.
func HasIdentifier(identifier string) bool {
	return identifier == testCustomerEmail || slices.ContainsFunc(listPeople(), func(person Person) bool { return person.Phone == identifier })
}

func listPeople() []Person {
	people := slices.Concat([]Person{testCustomer, testFleetOwner}, Customers, InvitableDrivers)
	for _, member := range fleetMembers {
		people = append(people, member.Person)
	}
	for _, restaurant := range Restaurants {
		people = append(people, restaurant.Owner)
	}
	return people
}

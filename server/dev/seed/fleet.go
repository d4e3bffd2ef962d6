package seed

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"

	"vaiven/api"
	"vaiven/dev/account"
)

type fleetMember struct {
	Person
	vehicle     vehicle
	isSuspended bool
}

type vehicle struct {
	plate, make, model string
	seats              int
	class              api.RideClass
	daysUntilExpiry    int
}

var fleetMembers = []fleetMember{
	{testDriver, vehicle{"SBT 4821", "Toyota", "Corolla", 4, api.RideClassEconomy, 290}, false},
	{testPartner, vehicle{"SMK 302", "Yamaha", "Ray", 1, api.RideClassBike, 340}, false},
	{Person{"Camila Suárez", "+12025550110"}, vehicle{"SCA 1093", "Peugeot", "508", 4, api.RideClassComfort, 9}, false},
	{Person{"Joaquín Acosta", "+12025550111"}, vehicle{"SDL 2264", "Chevrolet", "Onix", 4, api.RideClassEconomy, 400}, false},
	{Person{"Florencia Díaz", "+12025550112"}, vehicle{"SEC 5518", "Hyundai", "HB20", 4, api.RideClassEconomy, 520}, false},
	{Person{"Mateo Núñez", "+12025550113"}, vehicle{"SFB 9047", "Renault", "Logan", 4, api.RideClassEconomy, 180}, false},
	{Person{"Agustina Sosa", "+12025550114"}, vehicle{"SMA 376", "Vespa", "Primavera", 1, api.RideClassBike, 700}, false},
	{Person{"Bruno Techera", "+12025550115"}, vehicle{"SHD 6180", "Kia", "Carnival", 7, api.RideClassXl, 610}, false},
	{Person{"Micaela Viera", "+12025550116"}, vehicle{"SMN 845", "Honda", "Navi", 1, api.RideClassBike, 450}, false},
	{Person{"Facundo Lima", "+12025550117"}, vehicle{"SJE 7402", "Suzuki", "Dzire", 4, api.RideClassEconomy, 230}, true},
}

var unassignedVehicles = []vehicle{
	{"SDF 7750", "Chevrolet", "Spin", 6, api.RideClassXl, -12},
	{"SKC 1639", "Volkswagen", "Virtus", 4, api.RideClassComfort, 365},
}

const unansweredInvitePhone = "+12025550119"

// ListSimulatedDrivers returns the fleet members that the simulation plays.
func ListSimulatedDrivers() []Person {
	var people []Person
	for _, member := range fleetMembers {
		if member.Person != testDriver && member.Person != testPartner {
			people = append(people, member.Person)
		}
	}
	return people
}

// SelectDriverKind returns the role in which a vehicle of class works.
func SelectDriverKind(class api.RideClass) api.DriverKind {
	if class == api.RideClassBike {
		return api.DriverKindPartner
	}
	return api.DriverKindDriver
}

type fleetBuilder struct {
	owner   *account.Account
	fleetID uuid.UUID
	now     time.Time
}

func createFleet(ctx context.Context, accounts accountsByPerson, now time.Time) error {
	owner := accounts[testFleetOwner]
	if owner.Profile.FleetID != nil {
		return nil
	}
	fleet, err := owner.CreateFleetWithResponse(ctx, api.FleetInput{Name: "Costa Cars"})
	if err != nil {
		return err
	}
	builder := fleetBuilder{owner: owner, fleetID: fleet.JSON201.ID, now: now}
	for _, member := range fleetMembers {
		if err := builder.addMember(ctx, accounts[member.Person], member); err != nil {
			return err
		}
	}
	for _, unassignedVehicle := range unassignedVehicles {
		if _, err := builder.addVehicle(ctx, unassignedVehicle); err != nil {
			return err
		}
	}
	if _, err := owner.InviteFleetDriverWithResponse(ctx, builder.fleetID, api.FleetInviteInput{Phone: unansweredInvitePhone}); err != nil {
		return err
	}
	return markMembershipNotificationsRead(ctx, owner)
}

// markMembershipNotificationsRead leaves document reminders unread, because they describe the present.
func markMembershipNotificationsRead(ctx context.Context, reader *account.Account) error {
	inbox, err := reader.ListNotificationsWithResponse(ctx, nil)
	if err != nil {
		return err
	}
	for _, notification := range inbox.JSON200.Items {
		if notification.Category == api.NotificationCategoryVehicle {
			continue
		}
		if _, err := reader.MarkNotificationReadWithResponse(ctx, notification.ID); err != nil {
			return err
		}
	}
	return nil
}

func (b fleetBuilder) addMember(ctx context.Context, driver *account.Account, member fleetMember) error {
	if _, err := driver.RegisterDriverWithResponse(ctx, api.DriverRegistration{Kind: SelectDriverKind(member.vehicle.class)}); err != nil {
		return err
	}
	invite, err := b.owner.InviteFleetDriverWithResponse(ctx, b.fleetID, api.FleetInviteInput{Phone: member.Phone})
	if err != nil {
		return err
	}
	if _, err := driver.JoinFleetWithResponse(ctx, invite.JSON201.ID); err != nil {
		return err
	}
	addedVehicle, err := b.addVehicle(ctx, member.vehicle)
	if err != nil {
		return err
	}
	update := api.FleetInviteUpdate{VehicleID: nullable.NewNullableWithValue(addedVehicle.JSON201.ID)}
	if member.isSuspended {
		update.Status = new(api.InviteStatusSuspended)
	}
	if _, err := b.owner.UpdateFleetDriverWithResponse(ctx, b.fleetID, invite.JSON201.ID, update); err != nil {
		return err
	}
	return markMembershipNotificationsRead(ctx, driver)
}

func (b fleetBuilder) addVehicle(ctx context.Context, details vehicle) (*api.CreateVehicleResponse, error) {
	return b.owner.CreateVehicleWithResponse(ctx, b.fleetID, api.VehicleInput{
		Plate: details.plate, Make: details.make, Model: details.model, Seats: details.seats, RideClass: details.class,
		DocExpiry: &types.Date{Time: b.now.AddDate(0, 0, details.daysUntilExpiry)},
	})
}

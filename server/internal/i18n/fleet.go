package i18n

var fleetMessages = catalogue{
	"fleet_exists": {English: "This account already has a fleet.", Spanish: "Esta cuenta ya tiene una flota."},
	"invalid_plate": {
		English: "A plate has 2 to 12 characters.",
		Spanish: "La matrícula debe tener entre 2 y 12 caracteres.",
	},
	"duplicate_plate": {
		English: "Your fleet already has a vehicle with this plate.",
		Spanish: "Tu flota ya tiene un vehículo con esta matrícula.",
	},
	"document_expired": {
		English: "This vehicle's document has expired.",
		Spanish: "El documento de este vehículo está vencido.",
	},
	"vehicle_in_use": {
		English: "This vehicle is on a job. Delete it when the job ends.",
		Spanish: "Este vehículo está en un viaje. Eliminalo cuando termine.",
	},
	"vehicle_assigned": {
		English: "This vehicle already has a driver. Unassign it first.",
		Spanish: "Este vehículo ya tiene conductor. Primero quitá la asignación.",
	},
	"duplicate_invite": {
		English: "This number is already invited or in your fleet.",
		Spanish: "Este número ya fue invitado o ya está en tu flota.",
	},
	"driver_not_joined": {
		English: "This driver hasn't joined yet.",
		Spanish: "Este conductor todavía no se unió.",
	},
	"invite_not_found": {English: "This invite is no longer open.", Spanish: "Esta invitación ya no está vigente."},
	"not_fleet_member": {English: "You aren't in a fleet.", Spanish: "No estás en ninguna flota."},
	"export_too_large": {
		English: "An export holds up to 100,000 trips. Choose fewer days.",
		Spanish: "Una exportación admite hasta 100.000 viajes. Elegí menos días.",
	},

	"fleet_invited.title": {English: "{fleetName} invited you", Spanish: "{fleetName} te invitó"},
	"fleet_invited.body": {
		English: "If you join, the fleet sees your position while you're online and the jobs you accept.",
		Spanish: "Si te unís, la flota ve tu ubicación mientras estás en línea y los viajes que aceptás.",
	},
	"fleet_suspended.title": {English: "{fleetName} suspended you", Spanish: "{fleetName} te suspendió"},
	"fleet_suspended.body": {
		English: "You can't go online until the fleet reinstates you or you leave it.",
		Spanish: "No podés conectarte hasta que la flota te reincorpore o la dejes.",
	},
	"fleet_reinstated.title": {English: "{fleetName} reinstated you", Spanish: "{fleetName} te reincorporó"},
	"fleet_reinstated.body":  {English: "You can go online again.", Spanish: "Ya podés volver a conectarte."},
	"fleet_removed.title":    {English: "You're no longer in {fleetName}", Spanish: "Ya no estás en {fleetName}"},
	"fleet_removed.body": {
		English: "The fleet removed you. You can keep working on your own.",
		Spanish: "La flota te dio de baja. Podés seguir trabajando por tu cuenta.",
	},
	"fleet_closed.title":     {English: "Your fleet has closed", Spanish: "Tu flota cerró"},
	"fleet_closed.body":      {English: "You can keep working on your own.", Spanish: "Podés seguir trabajando por tu cuenta."},
	"vehicle_assigned.title": {English: "Vehicle assigned", Spanish: "Vehículo asignado"},
	"vehicle_assigned.body": {
		English: "{fleetName} assigned you a vehicle. Go online to work with it.",
		Spanish: "{fleetName} te asignó un vehículo. Conectate para trabajar con él.",
	},
	"vehicle_unassigned.title": {English: "Vehicle unassigned", Spanish: "Vehículo retirado"},
	"vehicle_unassigned.body": {
		English: "You no longer have a vehicle from {fleetName}.",
		Spanish: "Ya no tenés un vehículo de {fleetName}.",
	},
	"driver_joined.title": {English: "A driver joined", Spanish: "Se unió un conductor"},
	"driver_joined.body":  {English: "{driverName} is now in your fleet.", Spanish: "{driverName} ya está en tu flota."},
	"driver_left.title":   {English: "A driver left", Spanish: "Se fue un conductor"},
	"driver_left.body":    {English: "{driverName} left your fleet.", Spanish: "{driverName} dejó tu flota."},

	"document_expires_soon.title": {English: "Document expires soon", Spanish: "Un documento vence pronto"},
	"document_expires_soon.body": {
		English: "The document of {plate} expires in {dayCount} days.",
		Spanish: "El documento de {plate} vence en {dayCount} días.",
	},
	"document_expires_tomorrow.title": {English: "Document expires tomorrow", Spanish: "Un documento vence mañana"},
	"document_expires_tomorrow.body": {
		English: "After tomorrow, {plate} gets no rides until you update its document.",
		Spanish: "Después de mañana, {plate} no recibe viajes hasta que actualices su documento.",
	},
	"document_expires_today.title": {English: "Document expires today", Spanish: "Un documento vence hoy"},
	"document_expires_today.body": {
		English: "After today, {plate} gets no rides until you update its document.",
		Spanish: "Después de hoy, {plate} no recibe viajes hasta que actualices su documento.",
	},

	"report.trip_columns": {
		English: "Date,Time,Reference,Type,Driver,Plate,Pickup,Drop-off,Distance (km),Fare,Currency",
		Spanish: "Fecha,Hora,Referencia,Tipo,Conductor,Matrícula,Origen,Destino,Distancia (km),Tarifa,Moneda",
	},
	"report.earnings_columns": {English: "Date,Driver,Trips,Total,Currency", Spanish: "Fecha,Conductor,Viajes,Total,Moneda"},
	"report.job_type.ride":    {English: "Ride", Spanish: "Viaje"},
	"report.job_type.parcel":  {English: "Parcel", Spanish: "Envío"},
	"report.job_type.food":    {English: "Food", Spanish: "Comida"},
	"report.deleted_driver":   {English: "Deleted account", Spanish: "Cuenta eliminada"},
}

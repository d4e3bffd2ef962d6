package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

// getMenuOutline returns each category and, after it, each of its items as "<sort> <name>".
func (o restaurantOwner) getMenuOutline() []string {
	t := o.server.t
	t.Helper()
	var outline []string
	for _, category := range requireSuccess(t, must(o.GetMenuWithResponse(t.Context(), o.restaurantID))).JSON200.Categories {
		outline = append(outline, fmt.Sprintf("%d %s", category.Sort, category.Name))
		for _, item := range category.Items {
			outline = append(outline, fmt.Sprintf("%d.%d %s", category.Sort, item.Sort, item.Name))
		}
	}
	return outline
}

// createSampleMenu creates the categories Mains (Asado, Chivito, Milanesa) and Desserts (Flan), and
// returns their ids by name.
func createSampleMenu(t *testing.T) (restaurantOwner, map[string]uuid.UUID) {
	t.Helper()
	owner := createTestServer(t).registerRestaurant("El Fogón", 0)
	ids := map[string]uuid.UUID{"Mains": owner.addCategory("Mains"), "Desserts": owner.addCategory("Desserts")}
	for _, name := range []string{"Asado", "Chivito", "Milanesa"} {
		ids[name] = owner.addItem(ids["Mains"], name).ID
	}
	ids["Flan"] = owner.addItem(ids["Desserts"], "Flan").ID
	return owner, ids
}

func TestGetMenu_ListsInOrderOfCreation(t *testing.T) {
	t.Parallel()
	owner, _ := createSampleMenu(t)

	assert.Equal(t, []string{"0 Mains", "0.0 Asado", "0.1 Chivito", "0.2 Milanesa", "1 Desserts", "1.0 Flan"}, owner.getMenuOutline())
}

func TestUpdateMenuCategory_MovesCategoryToIndex(t *testing.T) {
	t.Parallel()
	owner, ids := createSampleMenu(t)

	requireSuccess(t, must(owner.UpdateMenuCategoryWithResponse(t.Context(), ids["Desserts"], api.MenuCategoryUpdate{Sort: new(0)})))

	assert.Equal(t, []string{"0 Desserts", "0.0 Flan", "1 Mains"}, owner.getMenuOutline()[:3])
}

func TestUpdateMenuCategory_RenamesInPlace(t *testing.T) {
	t.Parallel()
	owner, ids := createSampleMenu(t)

	requireSuccess(t, must(owner.UpdateMenuCategoryWithResponse(t.Context(), ids["Mains"], api.MenuCategoryUpdate{Name: new("Grill")})))

	assert.Equal(t, "0 Grill", owner.getMenuOutline()[0])
}

func TestDeleteMenuCategory_RemovesItsItemsAndClosesGap(t *testing.T) {
	t.Parallel()
	owner, ids := createSampleMenu(t)

	requireSuccess(t, must(owner.DeleteMenuCategoryWithResponse(t.Context(), ids["Mains"])))

	assert.Equal(t, []string{"0 Desserts", "0.0 Flan"}, owner.getMenuOutline())
}

func TestUpdateMenuItem_MovesItemToIndex(t *testing.T) {
	t.Parallel()
	owner, ids := createSampleMenu(t)

	owner.updateItem(ids["Asado"], api.MenuItemUpdate{Sort: new(1)})

	assert.Equal(t, []string{"0.0 Chivito", "0.1 Asado", "0.2 Milanesa"}, owner.getMenuOutline()[1:4])
}

func TestUpdateMenuItem_LimitsIndexToEndOfCategory(t *testing.T) {
	t.Parallel()
	owner, ids := createSampleMenu(t)

	assert.Equal(t, 2, owner.updateItem(ids["Asado"], api.MenuItemUpdate{Sort: new(99)}).Sort)
}

func TestUpdateMenuItem_AppendsItemToAnotherCategory(t *testing.T) {
	t.Parallel()
	owner, ids := createSampleMenu(t)

	owner.updateItem(ids["Asado"], api.MenuItemUpdate{CategoryID: new(ids["Desserts"])})

	assert.Equal(t, []string{"0 Mains", "0.0 Chivito", "0.1 Milanesa", "1 Desserts", "1.0 Flan", "1.1 Asado"}, owner.getMenuOutline())
}

func TestUpdateMenuItem_ChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	owner, ids := createSampleMenu(t)
	expectedItem := owner.updateItem(ids["Asado"], api.MenuItemUpdate{Description: new("With salad")})
	expectedItem.Available = false

	item := owner.updateItem(ids["Asado"], api.MenuItemUpdate{Available: new(false), CategoryID: new(ids["Mains"])})

	assert.Equal(t, expectedItem, item)
}

func TestUpdateMenuItem_RejectsCategoryOfAnotherRestaurant(t *testing.T) {
	t.Parallel()
	owner, ids := createSampleMenu(t)
	foreignCategoryID := owner.server.registerRestaurant("La Otra", 0).addCategory("Mains")

	response := must(owner.UpdateMenuItemWithResponse(t.Context(), ids["Asado"], api.MenuItemUpdate{CategoryID: &foreignCategoryID}))

	requireError(t, response, http.StatusNotFound, "not_found")
}

func TestMenu_CannotBeEditedByAnotherRestaurantOwner(t *testing.T) {
	t.Parallel()
	owner, ids := createSampleMenu(t)
	competitor := owner.server.registerRestaurant("La Otra", 0)

	for _, response := range []apiResponse{
		must(competitor.UpdateRestaurantWithResponse(t.Context(), owner.restaurantID, api.RestaurantUpdate{})),
		must(competitor.CreateMenuCategoryWithResponse(t.Context(), owner.restaurantID, api.MenuCategoryInput{Name: "Drinks"})),
		must(competitor.UpdateMenuCategoryWithResponse(t.Context(), ids["Mains"], api.MenuCategoryUpdate{})),
		must(competitor.DeleteMenuCategoryWithResponse(t.Context(), ids["Mains"])),
		competitor.requestItem(ids["Mains"], "Pizza", 100),
		must(competitor.UpdateMenuItemWithResponse(t.Context(), ids["Flan"], api.MenuItemUpdate{})),
		must(competitor.DeleteMenuItemWithResponse(t.Context(), ids["Flan"])),
	} {
		requireError(t, response, http.StatusNotFound, "not_found")
	}
}

func TestCreateMenuItem_RequiresPriceOfOneWholeUnit(t *testing.T) {
	t.Parallel()
	owner := createTestServer(t, withSetting("CURRENCY", "KWD")).registerRestaurant("El Fogón", 0)
	categoryID := owner.addCategory("Mains")

	requireError(t, owner.requestItem(categoryID, "Tea", 999), http.StatusBadRequest, "price_too_low")
	requireSuccess(t, owner.requestItem(categoryID, "Tea", 1000))
}

func TestCreateMenuItem_LimitsMenuTo2000Items(t *testing.T) {
	t.Parallel()
	owner := createTestServer(t).registerRestaurant("El Fogón", 0)
	categoryID := owner.addCategory("Mains")
	owner.server.executeSQL(`INSERT INTO menu_items (category_id, name, price, available, sort)
		SELECT $1, 'Dish', 100, true, generate_series(0, 1999)`, categoryID)

	requireError(t, owner.requestItem(categoryID, "Tea", 100), http.StatusConflict, "menu_full")
}

package seed

import "image/color"

// Restaurants are invented businesses at real addresses.
var Restaurants = []Restaurant{
	{
		Owner:   testRestaurantOwner,
		Address: Address{"Soriano 1250", -34.90770, -56.18908},
		name:    "Horno del Sur",
		cuisine: "Pizza",
		cover:   cover{"tomato", "pizza", "cheese", color.RGBA{0xFF, 0xE2, 0xB8, 0xFF}, color.RGBA{0xFF, 0xB7, 0x87, 0xFF}},
		menu: []category{
			{"Pizzas", []dish{
				{"Margherita", "Tomato, mozzarella, fresh basil", 340, "pizza", true},
				{"Calzone", "Ham, olives, roasted peppers", 390, "dumpling", true},
				{"Four cheeses", "Blue, provolone, parmesan, mozzarella", 420, "cheese", false},
				{"Funghi", "Mushrooms, garlic, thyme", 380, "mushroom", true},
			}},
			{"Pasta", []dish{
				{"Spaghetti Caruso", "Cream, ham and mushroom sauce", 410, "spaghetti", true},
				{"Gnocchi pomodoro", "Potato gnocchi, slow-cooked tomato", 360, "tomato", true},
			}},
			{"Desserts", []dish{
				{"Flan with dulce de leche", "Baked every morning", 180, "flan", true},
				{"Chajá", "Meringue, peach and cream", 210, "cake", true},
			}},
			{"Drinks", []dish{
				{"Lemonade", "With mint and ginger, 500 ml", 120, "lemon", true},
				{"Cola", "Chilled, 600 ml", 90, "soda", true},
			}},
		},
	},
	{
		Owner:   Person{"Kenji Ota", "+12025550120"},
		Address: Address{"Durazno 1700", -34.90977, -56.17839},
		name:    "Sakura Rambla",
		cuisine: "Sushi",
		cover:   cover{"ramen", "sushi", "chopsticks", color.RGBA{0xD3, 0xF3, 0xE4, 0xFF}, color.RGBA{0xA5, 0xE0, 0xD8, 0xFF}},
		menu: []category{
			{"Sushi", []dish{
				{"Salmon nigiri", "Six pieces, with wasabi and ginger", 460, "sushi", true},
				{"Avocado roll", "Eight pieces, with toasted sesame", 340, "avocado", true},
				{"Tuna onigiri", "Two rice triangles wrapped in nori", 230, "onigiri", true},
			}},
			{"Hot dishes", []dish{
				{"Miso ramen", "Pork, egg and spring onion", 490, "ramen", true},
				{"Prawn tempura", "Five prawns, with dipping sauce", 430, "shrimp", true},
				{"Teriyaki bento", "Chicken, rice and pickles", 520, "bento", true},
			}},
			{"Sweets and tea", []dish{
				{"Dango", "Three rice dumplings on a skewer", 160, "dango", true},
				{"Green tea", "Sencha, served hot", 110, "tea", true},
			}},
		},
	},
	{
		Owner:   Person{"Héctor Larrosa", "+12025550121"},
		Address: Address{"Pérez Castellano 1501", -34.90659, -56.21107},
		name:    "Brasa Vieja",
		cuisine: "Grill",
		cover:   cover{"fries", "steak", "salad", color.RGBA{0xFF, 0xD9, 0xDE, 0xFF}, color.RGBA{0xFB, 0xB1, 0xC3, 0xFF}},
		menu: []category{
			{"From the grill", []dish{
				{"Entrecôte", "350 g, with chimichurri", 690, "steak", true},
				{"Asado de tira", "Short ribs over wood embers", 620, "ribs", true},
				{"Half chicken", "Lemon and oregano", 450, "chicken", true},
				{"Provolone", "Grilled, with tomato", 290, "cheese", true},
			}},
			{"Sandwiches", []dish{
				{"Chivito", "Steak, ham, egg and mozzarella", 520, "sandwich", true},
				{"Choripán", "Chorizo and salsa criolla", 240, "sausage", true},
			}},
			{"Sides", []dish{
				{"Fries", "Hand cut", 170, "fries", true},
				{"Mixed salad", "Lettuce, tomato and onion", 190, "salad", true},
			}},
		},
	},
	{
		Owner:   Person{"Inés Barreiro", "+12025550122"},
		Address: Address{"Colonia 1849", -34.90102, -56.17708},
		name:    "Huerta Clara",
		cuisine: "Salads",
		cover:   cover{"carrot", "salad", "avocado", color.RGBA{0xE6, 0xF6, 0xCF, 0xFF}, color.RGBA{0xBC, 0xE5, 0xA0, 0xFF}},
		menu: []category{
			{"Bowls", []dish{
				{"Garden bowl", "Quinoa, greens and roasted squash", 370, "salad", true},
				{"Falafel bowl", "Hummus, tabbouleh and tahini", 390, "falafel", true},
				{"Lentil stew", "With sweet potato", 330, "stew", true},
			}},
			{"Wraps and toast", []dish{
				{"Bean wrap", "Black beans, rice and corn", 310, "burrito", true},
				{"Avocado toast", "Sourdough, seeds and lemon", 280, "avocado", true},
			}},
			{"Juices", []dish{
				{"Orange and carrot", "Pressed to order", 150, "orange", true},
				{"Strawberry smoothie", "With banana and oat milk", 190, "strawberry", true},
			}},
		},
	},
	{
		Owner:   Person{"Marta Echeverría", "+12025550123"},
		Address: Address{"Paraguay 1699", -34.89963, -56.19327},
		name:    "Miga y Mate",
		cuisine: "Bakery",
		cover:   cover{"coffee", "croissant", "baguette", color.RGBA{0xFF, 0xF1, 0xC9, 0xFF}, color.RGBA{0xF9, 0xD6, 0x8A, 0xFF}},
		menu: []category{
			{"Pastries", []dish{
				{"Bizcochos", "Half a dozen, sweet and savoury", 160, "croissant", true},
				{"Alfajor", "Dulce de leche and coconut", 85, "cookie", true},
				{"Pasta frola", "Quince tart, one slice", 140, "pie", true},
			}},
			{"Savoury", []dish{
				{"Beef empanada", "With olives and egg", 95, "dumpling", true},
				{"Olímpico", "Ham, cheese, egg and tomato", 260, "sandwich", true},
				{"Baguette", "Slow fermented", 110, "baguette", false},
			}},
			{"Drinks", []dish{
				{"Cortado", "Double shot", 120, "coffee", true},
				{"Mate cocido", "With a little honey", 90, "mate", true},
			}},
		},
	},
	{
		Owner:   Person{"Pablo Irigoyen", "+12025550124"},
		Address: Address{"Bulevar España 2300", -34.91018, -56.16583},
		name:    "Doble Faro",
		cuisine: "Burgers",
		cover:   cover{"soda", "burger", "fries", color.RGBA{0xE1, 0xDB, 0xFF, 0xFF}, color.RGBA{0xBD, 0xB0, 0xFA, 0xFF}},
		menu: []category{
			{"Burgers", []dish{
				{"Double cheeseburger", "Two patties, cheddar and pickles", 440, "burger", true},
				{"Bacon burger", "Smoked bacon and barbecue sauce", 470, "bacon", true},
				{"Crispy chicken", "Slaw and lemon mayonnaise", 410, "chicken", true},
			}},
			{"Sides", []dish{
				{"Cheddar fries", "With spring onion", 220, "fries", true},
				{"Onion rings", "Eight, in beer batter", 190, "onion", true},
			}},
			{"Desserts", []dish{
				{"Sundae", "Vanilla and dulce de leche", 170, "sundae", true},
			}},
		},
	},
	{
		Owner:    Person{"Ximena Robles", "+12025550125"},
		Address:  Address{"Maldonado 1949", -34.90829, -56.17328},
		name:     "Maíz Azul",
		cuisine:  "Tacos",
		isClosed: true,
		cover:    cover{"pepper", "taco", "corn", color.RGBA{0xD6, 0xEC, 0xFF, 0xFF}, color.RGBA{0xA6, 0xCE, 0xF7, 0xFF}},
		menu: []category{
			{"Tacos", []dish{
				{"Al pastor", "Three, with pineapple and coriander", 380, "taco", true},
				{"Prawn tacos", "Three, with chipotle cream", 440, "shrimp", true},
			}},
			{"Burritos and sides", []dish{
				{"Beef burrito", "Rice, beans and salsa verde", 420, "burrito", true},
				{"Guacamole", "With corn chips", 250, "avocado", true},
				{"Grilled corn", "Lime, chilli and cheese", 160, "corn", true},
			}},
		},
	},
}

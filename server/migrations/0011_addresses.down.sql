DROP TABLE address_dataset, addresses;
